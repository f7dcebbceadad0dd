import { geoidHeightM } from './geoid.js';

// From this speed on a receiver always knows the course, so Android's 0 means north.
const COURSE_CERTAIN_MS = 2;

// Android reports 0 for whatever it does not know, and measures altitude from the ellipsoid.
function androidReadings({ altitude, altitudeAccuracy, speed, heading }, position) {
  const hasAltitude = altitude !== 0 || altitudeAccuracy > 0;
  return {
    eleM: hasAltitude ? altitude - geoidHeightM(position) : null,
    speedMs: speed > 0 ? speed : null,
    courseDeg: heading > 0 || speed >= COURSE_CERTAIN_MS ? heading : null,
  };
}

// iOS reports a negative number for whatever it does not know.
function iosReadings({ altitude, altitudeAccuracy, speed, heading }) {
  return {
    eleM: altitudeAccuracy > 0 ? altitude : null,
    speedMs: speed >= 0 ? speed : null,
    courseDeg: heading >= 0 ? heading : null,
  };
}

/**
 * The platform's report as `{time, position, accuracyM, eleM, speedMs, courseDeg}`, where the last
 * three are null when unknown. Null for a report that holds no real position.
 */
export function normaliseFix({ coords, timestamp }, os) {
  const isUnset = coords.longitude === 0 && coords.latitude === 0;
  if (isUnset || !(coords.accuracy > 0)) return null;

  const position = [coords.longitude, coords.latitude];
  return {
    time: Math.round(timestamp),
    position,
    accuracyM: coords.accuracy,
    ...(os === 'android' ? androidReadings(coords, position) : iosReadings(coords)),
  };
}
