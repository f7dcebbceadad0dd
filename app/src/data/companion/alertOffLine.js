import { selectFormat } from '../settings/settingsSlice.js';
import { selectIsForeground } from '../system/systemSlice.js';
import { selectRide } from './rideSlice.js';

const NOTIFICATION_ID = 'offLine';

const isOffLine = state => selectRide(state).progress?.status === 'offLine';

/** Each time the rider leaves the line: one vibration, and a notification if the app is out of sight. */
export const alertOffLine =
  () =>
  (dispatch, getState, { device, i18n, listen }) => {
    async function alert(state) {
      device.vibration.buzz();
      if (selectIsForeground(state)) return;
      const distance = selectFormat(state).distance(selectRide(state).progress.wayBack.offM);
      await device.notifications.notify({
        id: NOTIFICATION_ID,
        title: i18n.t('companion.ride.offLine'),
        body: i18n.t('companion.ride.wayBack', { distance }),
        channelName: i18n.t('recording.notification.alertsChannel'),
      });
    }

    listen({
      predicate: (action, state, before) => isOffLine(state) !== isOffLine(before),
      effect: () =>
        isOffLine(getState()) ? alert(getState()) : device.notifications.cancel(NOTIFICATION_ID),
    });
  };
