import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { findTour, readTrack } from './tourQueries.js';
import { selectToursRevision } from './toursSlice.js';

/** A tour with its full line. `status` is loading, ready, missing or failed. */
export function useTour(tourId) {
  const { database } = useServices();
  const load = useCallback(async () => {
    const tour = tourId && (await findTour(database, tourId));
    const track = tour && (await readTrack(database, tourId));
    return track && { tour, track };
  }, [database, tourId]);
  const { status, value, reload } = useLoaded(load, useSelector(selectToursRevision));

  return { status: status === 'ready' && !value ? 'missing' : status, ...value, retry: reload };
}

/** A tour without its line, or null until it has been read. */
export function useTourSummary(tourId) {
  const { database } = useServices();
  const load = useCallback(async () => tourId && findTour(database, tourId), [database, tourId]);
  return useLoaded(load, useSelector(selectToursRevision)).value;
}
