import { isBackInReach } from '../regions/isBackInReach.js';
import { selectIsOnline } from '../system/systemSlice.js';
import {
  downloadProgressed,
  downloadsCancelled,
  downloadsQueued,
  interruptionEnded,
  selectDownloads,
  selectIsInterrupted,
} from './downloadsSlice.js';
import { runDownload } from './runDownload.js';

const FIRST_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 5 * 60_000;

function selectNextDownload(state) {
  if (!selectIsOnline(state) || selectIsInterrupted(state)) return undefined;
  return selectDownloads(state).find(download => download.state === 'queued');
}

/**
 * Works through the queue, one download at a time. When the network or the server drops out, the
 * whole queue waits, and tries again after ever longer pauses or as soon as there is new hope.
 */
export const startQueue =
  () =>
  (dispatch, getState, { device, listen, onStop }) => {
    let running = null;
    let isStopped = false;
    let pauseMs = FIRST_PAUSE_MS;
    let pauseTimer;

    async function runNext() {
      const download = selectNextDownload(getState());
      if (running || !download) return;

      running = { regionId: download.region.id, controller: new AbortController() };
      // A screen that locks itself would suspend the app, and the download with it.
      const releaseScreen = device.keepAwake.hold();
      await dispatch(runDownload(download, running.controller.signal));
      releaseScreen();
      running = null;

      if (isStopped) return;
      if (selectIsInterrupted(getState())) pause();
      else runNext();
    }

    function pause() {
      clearTimeout(pauseTimer);
      if (!selectIsOnline(getState())) return;
      pauseTimer = setTimeout(resume, pauseMs);
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    }

    function resume() {
      clearTimeout(pauseTimer);
      dispatch(interruptionEnded());
      runNext();
    }

    function handleCancel({ payload: regionIds }) {
      if (regionIds.includes(running?.regionId)) running.controller.abort();
      runNext();
    }

    listen({ actionCreator: downloadsQueued, effect: resume });
    listen({ predicate: isBackInReach, effect: resume });
    listen({ actionCreator: downloadsCancelled, effect: handleCancel });
    listen({ actionCreator: downloadProgressed, effect: () => (pauseMs = FIRST_PAUSE_MS) });
    onStop(() => {
      isStopped = true;
      clearTimeout(pauseTimer);
      running?.controller.abort();
    });
    resume();
  };
