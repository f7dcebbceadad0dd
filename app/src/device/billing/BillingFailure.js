/** Why the store gave no result. `reason` is cancelled (by the rider) or unavailable. */
export class BillingFailure extends Error {
  constructor(reason, { cause } = {}) {
    super(`The store gave no result: ${reason}`, { cause });
    this.name = 'BillingFailure';
    this.reason = reason;
  }
}
