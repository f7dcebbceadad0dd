import { KEMPTEN } from '../simulatedRide.js';
import { createGeolocationStandIn } from './sensors/geolocationStandIn.js';
import { createNotifeeStandIn } from './sensors/notifeeStandIn.js';
import { createPermissionsStandIn } from './sensors/permissionsStandIn.js';

/** GPS, compass, their permissions, notifications and the screen's wake lock. */
export function createSensorStandIns({ os, disk, controls, startPosition = KEMPTEN }) {
  const { lifecycle } = controls;
  const { permission, ...permissions } = createPermissionsStandIn({ os, disk, lifecycle });
  const geolocation = createGeolocationStandIn({ os, disk, startPosition, permission });
  const notifee = createNotifeeStandIn({ os, lifecycle });
  let onCompassReading = null;
  let isKeptAwake = false;

  return {
    libraries: {
      compassHeading: {
        start: async (minTurnDeg, listener) => void (onCompassReading = listener),
        stop: async () => void (onCompassReading = null),
      },
      geolocation: geolocation.library,
      keepAwake: {
        activateKeepAwake: () => (isKeptAwake = true),
        deactivateKeepAwake: () => (isKeptAwake = false),
      },
      notifee: notifee.library,
      permissions: permissions.library,
    },
    controls: {
      compass: {
        turnTo: heading => void onCompassReading?.({ heading, accuracy: 1 }),
        isRunning: () => onCompassReading !== null,
      },
      gps: geolocation.controls,
      notifications: notifee.controls,
      permissions: permissions.controls,
      screen: { isKeptAwake: () => isKeptAwake },
    },
  };
}
