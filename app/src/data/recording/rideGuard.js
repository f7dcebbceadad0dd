import { isAnyOf } from '@reduxjs/toolkit';
import { selectAccess } from '../position/positionSlice.js';
import { runWhile } from '../position/runWhile.js';
import { selectSettings } from '../settings/settingsSlice.js';
import { selectIsForeground } from '../system/systemSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import {
  recordingEnded,
  recordingResumed,
  selectCanRecordInBackground,
  selectIsRecording,
  serviceFailed,
  storageProblemChanged,
} from './recordingSlice.js';
import { pauseRecording } from './recordingThunks.js';

const ALERT_ID = 'recordingAlert';

/** Why the running recording cannot go on, or null. */
function selectInterruption(state) {
  if (!selectIsRecording(state)) return null;
  if (selectAccess(state) !== 'precise') return 'noLocation';
  return selectIsForeground(state) || selectCanRecordInBackground(state) ? null : 'background';
}

const selectNeedsService = state => selectIsRecording(state) && selectCanRecordInBackground(state);

// A screen that locked itself would pause a recording that cannot run in the background.
const selectNeedsScreen = state =>
  selectIsForeground(state) &&
  (selectSettings(state).keepScreenOn ||
    (selectIsRecording(state) && !selectCanRecordInBackground(state)));

/** The panel shows every problem too, but the phone may be in a pocket or on another screen. */
const alertRider =
  problem =>
  async (dispatch, getState, { device, i18n }) => {
    const textKey = `recording.problems.${problem}`;
    if (selectIsForeground(getState())) {
      device.vibration.buzz();
      dispatch(toastShown({ textKey: `${textKey}.title`, tone: 'danger' }));
      return;
    }
    await device.notifications.notify({
      id: ALERT_ID,
      title: i18n.t(`${textKey}.title`),
      body: i18n.t(`${textKey}.message`),
      channelName: i18n.t('recording.notification.alertsChannel'),
    });
  };

/** Keeps a recording alive where the phone allows it. Where not, it pauses and tells the rider. */
export const startRideGuard =
  () =>
  (dispatch, getState, { device, i18n, listen }) => {
    function runService() {
      device.notifications
        .startLocationService({
          title: i18n.t('recording.notification.title'),
          body: i18n.t('recording.notification.body'),
          channelName: i18n.t('recording.notification.serviceChannel'),
        })
        .catch(() => dispatch(serviceFailed()));
      return device.notifications.stopLocationService;
    }

    async function interrupt() {
      const cause = selectInterruption(getState());
      if (!cause) return;
      dispatch(pauseRecording(cause));
      await dispatch(alertRider(cause));
    }

    dispatch(runWhile(selectNeedsService, runService));
    dispatch(runWhile(selectNeedsScreen, device.keepAwake.hold));
    listen({ predicate: (action, state) => selectInterruption(state) !== null, effect: interrupt });
    listen({
      actionCreator: storageProblemChanged,
      effect: ({ payload: problem }) => problem && dispatch(alertRider(problem)),
    });
    listen({
      matcher: isAnyOf(recordingResumed, recordingEnded),
      effect: () => device.notifications.cancel(ALERT_ID),
    });
  };
