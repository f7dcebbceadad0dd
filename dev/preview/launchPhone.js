import { App } from '@radblatt/app/src/App.js';
import { createRuntime } from '@radblatt/app/src/createRuntime.js';
import { createDevice } from '@radblatt/app/src/device/createDevice.js';
import { AppRegistry } from 'react-native';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createStandIns } from '../standIns/createStandIns.js';
import { createMapStandIns } from './map/createMapStandIns.js';
import { openBrowserDisk } from './openBrowserDisk.js';

/** Runs the app on stand-ins. The workbench and the browser tests steer it by `window.phone`. */
export async function launchPhone(rootTag, { os, isOffline }) {
  const disk = await openBrowserDisk(os);
  const { libraries, controls } = await createStandIns({
    os,
    disk,
    createMapStandIns,
    serverUrl: `${location.origin}/api`,
    languageTag: navigator.language,
    sqlJs: { locateFile: () => sqliteWasmUrl },
  });
  if (isOffline) controls.network.setOnline(false);
  window.addEventListener('online', () => controls.network.setOnline(true));
  window.addEventListener('offline', () => controls.network.setOnline(false));

  const runtime = createRuntime(createDevice(libraries));
  AppRegistry.registerComponent('Radblatt', () => App);
  AppRegistry.runApplication('Radblatt', { rootTag, initialProps: { runtime } });

  await runtime.start();
  window.phone = { controls, disk, runtime };
  window.dispatchEvent(new Event('phonelaunched'));
}
