// Plays @notifee/react-native.
export function createNotifeeStandIn({ os, lifecycle }) {
  const notifications = new Map();
  let serviceId = null;
  let isServiceRefused = false;

  return {
    library: {
      registerForegroundService() {},
      onBackgroundEvent() {},
      createChannel: async ({ id }) => (os === 'android' ? id : ''),
      async displayNotification({ id, title, body, android }) {
        if (os === 'android' && android.asForegroundService) {
          if (isServiceRefused || !lifecycle.isForeground()) {
            throw new Error('ForegroundServiceStartNotAllowedException');
          }
          serviceId = id;
        }
        notifications.set(id, { id, title, body });
      },
      cancelNotification: async id => void notifications.delete(id),
      async stopForegroundService() {
        notifications.delete(serviceId);
        serviceId = null;
      },
    },
    controls: {
      shown: () => [...notifications.values()],
      isServiceRunning: () => serviceId !== null,
      refuseService: () => void (isServiceRefused = true),
    },
  };
}
