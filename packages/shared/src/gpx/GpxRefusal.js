import { MAX_GPX_BYTES, MAX_GPX_POINTS } from '../limits.js';

export const MAX_GPX_MB = MAX_GPX_BYTES / (1024 * 1024);

const MESSAGES = {
  noTrack: 'No track found',
  tooManyBytes: `The file is larger than ${MAX_GPX_MB} MB`,
  tooManyPoints: `The file has more than ${MAX_GPX_POINTS.toLocaleString('en')} points`,
  damaged: 'The file is cut off or damaged',
};

/** Why a file cannot be imported. The app translates `reason`; editors read the message. */
export class GpxRefusal extends Error {
  constructor(reason, options) {
    super(MESSAGES[reason], options);
    this.name = 'GpxRefusal';
    this.reason = reason;
  }
}
