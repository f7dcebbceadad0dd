// The entry point of debug builds: the real phone, with a fake store and a ride that can be simulated.
// Their switches are in React Native's developer menu.
import { phoneLibraries } from '@radblatt/app/src/device/phoneLibraries.js';
import { registerApp } from '@radblatt/app/src/registerApp.js';
import { DevSettings } from 'react-native';
import { createFakeBilling } from '../fakeBilling.js';
import { createSimulatingGeolocation } from './simulatingGeolocation.js';

const store = createFakeBilling({ os: phoneLibraries.os });
const gps = createSimulatingGeolocation(phoneLibraries);

DevSettings.addMenuItem('Ride east at 15 km/h', () => gps.startRide({ courseDeg: 90 }));
DevSettings.addMenuItem('Ride north at 15 km/h', () => gps.startRide({ courseDeg: 0 }));
DevSettings.addMenuItem('Back to real GPS', gps.stopRide);
DevSettings.addMenuItem('Store: end the subscription', store.controls.endSubscription);
DevSettings.addMenuItem('Store: toggle reachable', () =>
  store.controls.setReachable(!store.controls.isReachable()),
);

registerApp({ ...phoneLibraries, ...store.libraries, geolocation: gps.library });
