import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { findTour, readTrack } from './tourQueries.js';
import { selectToursRevision } from './toursSlice.js';

/** A tour with its full line. `status` is loading, ready, missing or failed. */
export function useTour(id) {
  const { database } = useServices();
  const load = useCallback(async () => {
    const tour = await findTour(database, id);
    return tour && { tour, track: await readTrack(database, id) };
  }, [database, id]);
  const { status, value, reload } = useLoaded(load, useSelector(selectToursRevision));

  return { status: status === 'ready' && !value ? 'missing' : status, ...value, retry: reload };
}
