import { pinoHttp } from 'pino-http';
import { describeError } from '../config/createLogger.js';

// The route's pattern stands for the address, which would tell where a rider is or wants to go.
function describeRequest(req, res, { responseTime }) {
  return { method: req.method, route: req.route?.path, status: res.statusCode, responseTime };
}

/** One line for each request, with no position, search term, receipt or client address in it. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    serializers: { err: describeError },
    customLogLevel: (_req, res) => (res.err ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (req, res, err, facts) => ({ ...describeRequest(req, res, facts), err }),
  });
}
