import { colors } from '../theme/colors.js';

// Android's own values, which notifee's enums repeat.
const IMPORTANCE_LOW = 2;
const IMPORTANCE_HIGH = 4;
const SERVICE_TYPE_LOCATION = 8;

const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'default' },
};

export function createNotifications({ os, notifee }) {
  // The service's task never ends by itself: stopForegroundService ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // A press only opens the app, but notifee wants a handler all the same.
  notifee.onBackgroundEvent(async () => {});

  let serviceStart = Promise.resolve();

  async function showServiceNotification({ title, body, channelName }) {
    const channel = { id: 'recording', name: channelName, importance: IMPORTANCE_LOW };
    await notifee.displayNotification({
      id: 'recordingService',
      title,
      body,
      android: {
        ...ANDROID_LOOK,
        channelId: await notifee.createChannel(channel),
        asForegroundService: true,
        foregroundServiceTypes: [SERVICE_TYPE_LOCATION],
        ongoing: true,
      },
    });
  }

  return {
    /** A notification with a sound. `channelName` is what Android's settings call its kind. */
    async notify({ id, title, body, channelName }) {
      const channel = { id: 'alerts', name: channelName, importance: IMPORTANCE_HIGH };
      const channelId = await notifee.createChannel({ ...channel, sound: 'default' });
      await notifee.displayNotification({
        id,
        title,
        body,
        android: { ...ANDROID_LOOK, channelId },
        ios: { sound: 'default' },
      });
    },

    cancel: id => notifee.cancelNotification(id),

    /** Keeps fixes coming on Android when the app is out of sight. iOS needs no service for that. */
    async startLocationService(texts) {
      if (os !== 'android') return;
      serviceStart = showServiceNotification(texts);
      await serviceStart;
    },

    async stopLocationService() {
      // A stop that overtook its start would leave the service running.
      await Promise.allSettled([serviceStart]);
      await notifee.stopForegroundService();
    },
  };
}
