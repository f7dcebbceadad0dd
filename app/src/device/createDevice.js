import { createBilling } from './billing.js';
import { readBuildConfig } from './buildConfig.js';
import { createCompass } from './compass.js';
import { createFiles } from './files.js';
import { createKeepAwake } from './keepAwake.js';
import { createKeyValue } from './keyValue.js';
import { createLifecycle } from './lifecycle.js';
import { createLinks } from './links.js';
import { createLocale } from './locale.js';
import { createLocation } from './location.js';
import { createMaps } from './maps.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
import { createPermissions } from './permissions.js';
import { createPickers } from './pickers.js';
import { createSharing } from './sharing.js';
import { createSqlite } from './sqlite.js';
import { createVibration } from './vibration.js';

/** Everything that the app asks of the phone, one adapter for each library. */
export function createDevice(libraries) {
  const config = readBuildConfig(libraries);
  return {
    os: libraries.os,
    config,
    billing: createBilling(libraries),
    compass: createCompass(libraries),
    files: createFiles(libraries),
    http: libraries.axios.create({ baseURL: config.serverUrl }),
    keepAwake: createKeepAwake(libraries),
    keyValue: createKeyValue(libraries),
    lifecycle: createLifecycle(libraries),
    links: createLinks(libraries),
    locale: createLocale(libraries),
    location: createLocation(libraries),
    maps: createMaps(libraries),
    network: createNetwork(libraries, config),
    notifications: createNotifications(libraries),
    permissions: createPermissions(libraries),
    pickers: createPickers(libraries),
    sharing: createSharing(libraries),
    sqlite: createSqlite(libraries),
    vibration: createVibration(libraries),
  };
}
