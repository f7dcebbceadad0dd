import {
  selectDownloads,
  selectIsInterrupted,
} from '@radblatt/app/src/data/downloads/downloadsSlice.js';

/** Resolves as soon as the app's state passes the test. */
export function untilState({ store }, isReached) {
  return new Promise(resolve => {
    const check = () => isReached(store.getState()) && resolve();
    store.subscribe(check);
    check();
  });
}

/** Resolves when every download is done or has failed, or the queue waits for the network. */
export const untilQueueRests = app =>
  untilState(
    app,
    state =>
      selectIsInterrupted(state) ||
      selectDownloads(state).every(download => download.state === 'failed'),
  );
