import { connectionChanged, foregroundChanged } from '../system/systemSlice.js';

/** Matches the moments to try the network again: on reconnecting, and back in the foreground. */
export const isBackInReach = action =>
  (connectionChanged.match(action) || foregroundChanged.match(action)) && action.payload;
