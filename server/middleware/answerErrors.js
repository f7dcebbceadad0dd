import { STATUS_CODES } from 'node:http';
import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { isDatabaseAway } from '../database/isDatabaseAway.js';
import { Refusal } from '../services/Refusal.js';

const CODE_OF_STATUS = {
  404: ERROR_CODES.NOT_FOUND,
  413: ERROR_CODES.TOO_LARGE,
  416: ERROR_CODES.BAD_RANGE,
};

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, ERROR_CODES.BAD_REQUEST, 'body: must be a JSON object');
  }
  // Express's own messages can quote the request or a path on disk, so only the status is kept.
  if (error.status >= 400 && error.status < 500) {
    const code = CODE_OF_STATUS[error.status] ?? ERROR_CODES.BAD_REQUEST;
    return new Refusal(error.status, code, STATUS_CODES[error.status]);
  }
  if (isDatabaseAway(error)) {
    return new Refusal(503, ERROR_CODES.UNAVAILABLE, 'The database is away. Try again shortly.');
  }
  return new Refusal(500, ERROR_CODES.INTERNAL, 'Something went wrong on the server.');
}

export function refuseUnknownPath() {
  throw new Refusal(404, ERROR_CODES.NOT_FOUND, 'There is nothing at this address.');
}

/** Gives every failure the one shape that clients know, `{error, code}`. */
export function answerErrors(error, _req, res, _next) {
  const { status, code, message } = toRefusal(error);
  // The request's log line takes its cause from here.
  if (status >= 500) res.err = error;

  if (res.headersSent) {
    res.destroy();
    return;
  }
  // A route may already have described the answer that it meant to give.
  res.removeHeader('ETag');
  res.removeHeader('Content-Encoding');
  res.status(status).type('json').set('Cache-Control', 'no-store').json({ error: message, code });
}
