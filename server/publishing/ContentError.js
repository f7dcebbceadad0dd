/** A mistake that an editor can put right. The command prints its message and no stack trace. */
export class ContentError extends Error {
  name = 'ContentError';
}
