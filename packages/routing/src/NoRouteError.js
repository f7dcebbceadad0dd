/** The `reason` is 'noConnection', or 'tooFar' with the `end` ('from' or 'to') that has no way. */
export class NoRouteError extends Error {
  constructor(reason, end) {
    super(`No route: ${reason}`);
    this.name = 'NoRouteError';
    this.reason = reason;
    this.end = end;
  }
}
