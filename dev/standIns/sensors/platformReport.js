import { geoidHeightM } from '@radblatt/app/src/device/geoid.js';

const ALTITUDE_ACCURACY_M = 4;

/** A reading as react-native-geolocation-service reports it on each platform. */
export function platformReport({ position, eleM, accuracyM, speedMs, courseDeg }, timestamp, os) {
  const unknown = os === 'android' ? 0 : -1;
  const datumM = os === 'android' ? geoidHeightM(position) : 0;
  return {
    timestamp,
    coords: {
      longitude: position[0],
      latitude: position[1],
      accuracy: accuracyM,
      altitude: eleM === null ? 0 : eleM + datumM,
      altitudeAccuracy: eleM === null ? unknown : ALTITUDE_ACCURACY_M,
      speed: speedMs ?? unknown,
      heading: courseDeg ?? unknown,
    },
  };
}
