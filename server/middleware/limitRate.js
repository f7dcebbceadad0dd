import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../services/Refusal.js';

export function limitRate(requestsPerMinute) {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_req, _res, next) =>
      next(new Refusal(429, ERROR_CODES.RATE_LIMITED, 'Too many requests. Try again in a minute.')),
  });
}
