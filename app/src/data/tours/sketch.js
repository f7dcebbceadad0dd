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
