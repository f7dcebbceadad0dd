import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { RequestFailure } from '../api/RequestFailure.js';

/** A download cannot go on. `failure` names the cause, and is the key of its text. */
export class DownloadError extends Error {
  constructor(failure, { cause } = {}) {
    super(`The download failed: ${failure}`, { cause });
    this.name = 'DownloadError';
    this.failure = failure;
  }
}

const FAILURES_BY_STATUS = {
  403: 'receiptRefused',
  404: 'superseded',
  429: 'serverBusy',
  502: 'serverBusy',
  503: 'serverBusy',
  504: 'serverBusy',
  511: 'signInPage',
};

const PASSING_FAILURES = ['connection', 'signInPage', 'serverBusy'];

/** Whether a failure would hit any download alike, and tends to end without a tap in the app. */
export const isPassing = failure => PASSING_FAILURES.includes(failure);

export const failureOfStatus = status => FAILURES_BY_STATUS[status] ?? 'server';

function failureOfRequest({ reason, status, code }) {
  if (code === ERROR_CODES.PURCHASES_NOT_CONFIGURED) return 'server';
  if (reason === 'refused' || status >= 500) return failureOfStatus(status);
  return reason === 'badReply' ? 'signInPage' : 'connection';
}

/** The cause to tell the rider, for anything that fetching and storing can throw. */
export function failureOf(error) {
  if (error instanceof DownloadError) return error.failure;
  if (error instanceof RequestFailure) return failureOfRequest(error);
  return error.isDiskFull ? 'noSpace' : 'storage';
}
