import { bearingDeg, offsetPosition } from '@radblatt/shared/geo/distance.js';
import { distancesAlongM, pointAlong, stepIndexAt } from '@radblatt/shared/track/alongTrack.js';

const DEFAULT_ACCURACY_M = 5;

/** Where the rider stands until told otherwise. */
export const KEMPTEN = [10.3167, 47.7267, 674];

function straightLine(from, { distanceM = 100_000, courseDeg = 90, climbM = 0 }) {
  const course = (courseDeg * Math.PI) / 180;
  const to = offsetPosition(from, distanceM * Math.sin(course), distanceM * Math.cos(course));
  return [from, [...to, from[2] === null ? null : from[2] + climbM]];
}

/** What a receiver reads at one `[lon, lat, ele]` point. */
export function readingAt([lon, lat, ele = null], options = {}) {
  const { accuracyM = DEFAULT_ACCURACY_M, speedKmh = 0, courseDeg = null } = options;
  return { position: [lon, lat], eleM: ele, accuracyM, speedMs: speedKmh / 3.6, courseDeg };
}

/**
 * One reading for each second of a ride: `along` a line, or else from the point `from` for
 * `distanceM` towards `courseDeg`, climbing `climbM`.
 */
export function* rideReadings({ from, along, speedKmh = 15, accuracyM, ...straight }) {
  const geometry = along ?? straightLine(from, straight);
  const distancesM = distancesAlongM({ geometry, segmentStarts: [0] });
  const lengthM = distancesM.at(-1);
  const speedMs = speedKmh / 3.6;

  for (let second = 0; second <= Math.ceil(lengthM / speedMs); second++) {
    const alongM = Math.min(lengthM, second * speedMs);
    const step = stepIndexAt(distancesM, alongM);
    const courseDeg = bearingDeg(geometry[step], geometry[step + 1]);
    yield readingAt(pointAlong(geometry, distancesM, alongM), { accuracyM, speedKmh, courseDeg });
  }
}

/** Plays a ride in real time, or `speedUp` times as fast. Returns the function that stops it. */
export function playRide({ speedUp = 1, ...ride }, onReading) {
  const readings = rideReadings(ride);
  const timer = setInterval(() => {
    const { value, done } = readings.next();
    if (done) clearInterval(timer);
    else onReading(value);
  }, 1000 / speedUp);
  return () => clearInterval(timer);
}
