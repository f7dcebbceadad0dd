import { AppRegistry } from 'react-native';
import manifest from '../app.json' with { type: 'json' };
import { App } from './App.js';
import { createRuntime } from './createRuntime.js';
import { createDevice } from './device/createDevice.js';

/** Builds the app on these libraries, and hands it to the Android and iOS projects. */
export function registerApp(libraries) {
  const runtime = createRuntime(createDevice(libraries));
  const Radblatt = () => <App runtime={runtime} />;
  AppRegistry.registerComponent(manifest.name, () => Radblatt);
}
