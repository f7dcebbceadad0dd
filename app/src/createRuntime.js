import { createListenerMiddleware } from '@reduxjs/toolkit';
import { createApi } from './data/api/createApi.js';
import { createStore } from './data/createStore.js';
import { createDatabase } from './data/database/createDatabase.js';
import { NewerDatabaseError } from './data/database/migrate.js';
import { startApp } from './data/startApp.js';
import { startUpChanged } from './data/system/systemSlice.js';
import { chooseLocale } from './i18n/chooseLocale.js';
import { createI18n } from './i18n/createI18n.js';

/**
 * The app without its screens. It is made once, outside React, so a recording or a download goes
 * on when Android destroys the activity or a screen fails.
 */
export function createRuntime(device) {
  const cleanUps = [];
  const services = {
    device,
    api: createApi(device),
    database: createDatabase(device.sqlite),
    i18n: createI18n(chooseLocale(null, device.locale.preferred()).language),
    listen: options => listeners.startListening(options),
    onStop: cleanUp => cleanUps.push(cleanUp),
  };
  const listeners = createListenerMiddleware({ extra: services });
  const store = createStore(services, listeners);
  let startUp = null;

  function stop() {
    listeners.clearListeners();
    cleanUps.splice(0).forEach(cleanUp => cleanUp());
    startUp = null;
  }

  async function runStartUp() {
    store.dispatch(startUpChanged({ status: 'starting' }));
    try {
      await store.dispatch(startApp());
      store.dispatch(startUpChanged({ status: 'ready' }));
    } catch (error) {
      stop();
      const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage';
      store.dispatch(startUpChanged({ status: 'failed', cause, detail: error.message }));
    }
  }

  return {
    store,
    services,
    /** Starts once, however often it is called. After a failure it tries again. */
    start: () => (startUp ??= runStartUp()),
    stop,
  };
}
