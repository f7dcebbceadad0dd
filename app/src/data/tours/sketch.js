import { nearestOnStep } from '@radblatt/shared/geo/distance.js';
import { profileOf } from '@radblatt/shared/track/profile.js';

const SKETCH_POINTS = 24;

/** A few evenly spaced points: enough for a list to draw a small profile and to sort by distance. */
export function sketchOf(track) {
  return profileOf(track, SKETCH_POINTS).map(({ point: [lon, lat, heightM] }) => [
    Number(lon.toFixed(4)),
    Number(lat.toFixed(4)),
    Number.isFinite(heightM) ? Math.round(heightM) : null,
  ]);
}

/** Roughly how far it is to the nearest place on the tour, which need not be its start. */
export function distanceToSketchM(position, sketch) {
  let nearestM = Infinity;
  for (let index = 1; index < sketch.length; index++) {
    nearestM = Math.min(nearestM, nearestOnStep(position, sketch[index - 1], sketch[index]).offM);
  }
  return nearestM;
}
