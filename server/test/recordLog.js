import { createLogger } from '../config/createLogger.js';

/** The real logger, with its lines kept as objects. */
export function recordLog() {
  const lines = [];
  return { lines, logger: createLogger('debug', { write: line => lines.push(JSON.parse(line)) }) };
}
