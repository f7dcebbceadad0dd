import { at, trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { fixReceived } from '../src/data/position/positionSlice.js';
import { saveOwnTourStatements } from '../src/data/tours/tourStatements.js';
import { toursChanged } from '../src/data/tours/toursSlice.js';
import { launchApp } from './launchApp.js';
import { installRegion } from './regions.js';

/** 30 km due east, with a climb of 100 m from km 10 to km 12. */
export const EAST_TOUR = {
  id: 'east',
  name: 'Due east',
  origin: 'imported',
  track: trackThrough([0, 0, 500], [10_000, 0, 500], [12_000, 0, 600], [30_000, 0, 600]),
  createdAt: 1000,
  updatedAt: 1000,
};

export const EAST_STAGE = { tourId: EAST_TOUR.id, isReversed: false };

export async function storeTour({ services, store }, changes) {
  await services.database.batch(await saveOwnTourStatements({ ...EAST_TOUR, ...changes }));
  store.dispatch(toursChanged());
}

/** A box around the tour, between two of its kilometres. */
export const bboxAlong = (fromKm, toKm) => [...at(fromKm * 1000, -3000), ...at(toKm * 1000, 3000)];

/** The app with the tour, and a map with `services` that reaches to `mappedKm`, if that is not 0. */
export async function launchWithTour({ mappedKm = 31, services = [] } = {}) {
  const app = await launchApp();
  await storeTour(app);
  if (mappedKm > 0) await installRegion(app, { bbox: bboxAlong(-1, mappedKm), services });
  return app;
}

/** A good fix at each position. */
export function passThrough({ store }, positions) {
  for (const position of positions) {
    const fix = { time: Date.now(), position: position.slice(0, 2), accuracyM: 5 };
    store.dispatch(fixReceived({ ...fix, eleM: null, speedMs: null, courseDeg: null }));
  }
}
