import { Platform } from 'react-native';
import { createStandIns } from '../../dev/standIns/createStandIns.js';
import { createMapStandIns } from '../../dev/standIns/mapStandIns.js';
import { createRuntime } from '../src/createRuntime.js';
import { selectStartUp } from '../src/data/system/systemSlice.js';
import { createDevice } from '../src/device/createDevice.js';

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach(runtime => runtime.stop()));

/** The real runtime on stand-ins, not yet started. `prepare` sets the scene. */
export async function installApp({ prepare, ...options } = {}) {
  const standIns = await createStandIns({ os: Platform.OS, createMapStandIns, ...options });
  await prepare?.(standIns);
  const runtime = createRuntime(createDevice(standIns.libraries));
  runtimes.push(runtime);
  return { ...standIns, runtime, store: runtime.store, services: runtime.services };
}

/** The started app, without its screens. `relaunch` kills it and starts again from its disk. */
export async function launchApp(options = {}) {
  const app = await installApp(options);
  await app.runtime.start();
  const { status, detail } = selectStartUp(app.store.getState());
  if (status === 'failed') throw new Error(`The app did not start: ${detail}`);

  return {
    ...app,
    relaunch(changes) {
      app.controls.sqlite.dieAfter(0);
      app.runtime.stop();
      return launchApp({ ...options, disk: app.disk, ...changes });
    },
  };
}
