import { createAppStateStandIn } from './system/appStateStandIn.js';
import { createAxiosStandIn } from './system/axiosStandIn.js';
import { createLinkingStandIn } from './system/linkingStandIn.js';
import { createNetInfoStandIn } from './system/netInfoStandIn.js';
import { createSqliteStandIn } from './system/sqliteStandIn.js';

function createAsyncStorageStandIn(disk) {
  const diskKey = key => `asyncStorage:${key}`;
  return {
    getItem: async key => disk.get(diskKey(key)) ?? null,
    setItem: async (key, text) => void disk.set(diskKey(key), text),
    removeItem: async key => void disk.delete(diskKey(key)),
  };
}

/** Storage, network, language and the other services of the operating system. */
export async function createSystemStandIns({ os, disk, serverUrl, languageTag = 'en-GB', sqlJs }) {
  const [languageCode, countryCode = ''] = languageTag.split('-');
  const appState = createAppStateStandIn({ os });
  const netInfo = createNetInfoStandIn({ disk });
  const axios = createAxiosStandIn({ serverUrl, isOnline: netInfo.controls.isOnline });
  const linking = createLinkingStandIn();
  const sqlite = await createSqliteStandIn({ os, disk, sqlJs });
  let vibrationCount = 0;

  return {
    libraries: {
      osVersion: os === 'android' ? 36 : '18.0',
      buildSettings: {
        SERVER_URL: serverUrl ?? 'https://radblatt.invalid',
        SUPPORT_EMAIL: 'support@radblatt.example',
        PRIVACY_URL: 'https://radblatt.example/privacy',
      },
      appState: appState.library,
      asyncStorage: createAsyncStorageStandIn(disk),
      axios: axios.library,
      linking: linking.library,
      localize: { getLocales: () => [{ languageCode, countryCode, languageTag, isRTL: false }] },
      netInfo: netInfo.library,
      sqlite: sqlite.library,
      vibration: { vibrate: () => vibrationCount++ },
    },
    controls: {
      lifecycle: appState.controls,
      links: linking.controls,
      network: netInfo.controls,
      server: axios.controls,
      sqlite: sqlite.controls,
      vibration: { count: () => vibrationCount },
    },
  };
}
