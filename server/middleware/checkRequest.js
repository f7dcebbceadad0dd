import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { Refusal } from '../services/Refusal.js';

const REQUEST_PARTS = ['params', 'query', 'body'];

/** Checks a request against its endpoint and puts the parsed parts in `req.checked`. */
export function checkRequest(endpoint) {
  const parts = REQUEST_PARTS.filter(part => endpoint[part]);

  return (req, _res, next) => {
    req.checked = {};
    for (const part of parts) {
      const { data, error } = endpoint[part].safeParse(req[part]);
      if (error) {
        const [{ path, message }] = error.issues;
        throw new Refusal(400, ERROR_CODES.BAD_REQUEST, `${path.join('.') || part}: ${message}`);
      }
      req.checked[part] = data;
    }
    next();
  };
}
