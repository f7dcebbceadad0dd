import { App } from '@radblatt/app/src/App.js';
import { createRuntime } from '@radblatt/app/src/createRuntime.js';
import { createDevice } from '@radblatt/app/src/device/createDevice.js';
import { AppRegistry } from 'react-native';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createStandIns } from '../standIns/createStandIns.js';
import { desktop, showDiskImages } from './desktop.js';
import { createMapStandIns } from './map/createMapStandIns.js';
import { openBrowserDisk } from './openBrowserDisk.js';

/** Runs the app on stand-ins. The workbench and the browser tests steer it by `window.phone`. */
export async function launchPhone(rootTag, { os, isOffline }) {
  const disk = await openBrowserDisk(os);
  const { libraries, controls } = await createStandIns({
    os,
    disk,
    createMapStandIns,
    desktop,
    serverUrl: `${location.origin}/api`,
    languageTag: navigator.language,
    sqlJs: { locateFile: () => sqliteWasmUrl },
  });
  showDiskImages(controls.files);
  if (isOffline) controls.network.setOnline(false);
  window.addEventListener('online', () => controls.network.setOnline(true));
  window.addEventListener('offline', () => controls.network.setOnline(false));

  const runtime = createRuntime(createDevice(libraries));
  AppRegistry.registerComponent('Radblatt', () => App);
  AppRegistry.runApplication('Radblatt', { rootTag, initialProps: { runtime } });

  await runtime.start();
  const relaunch = () => disk.written().then(() => location.reload());
  window.phone = { controls, disk, runtime, relaunch };
  window.parent.dispatchEvent(new CustomEvent('phonelaunched', { detail: window.phone }));
}
