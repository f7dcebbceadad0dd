import pino from 'pino';

/** What is logged of an error. Its other fields can hold the values of a query. */
export function describeError({ type, name, message, code, stack }) {
  return { type: name ?? type, message, code, stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: describeError } }, destination);
}
