/**
 * Why a call to the server gave no answer to use. `reason` is unreachable, timeout, cancelled,
 * badReply (something other than our server answered) or refused, which has a `status` and `code`.
 */
export class RequestFailure extends Error {
  constructor(reason, { status, code, cause } = {}) {
    super(`The request failed: ${code ?? reason}`, { cause });
    this.name = 'RequestFailure';
    this.reason = reason;
    this.status = status;
    this.code = code;
  }
}
