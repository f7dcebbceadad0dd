import { trackFromSegments } from '@radblatt/shared/track/segments.js';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { readOutline } from './tourQueries.js';
import { selectToursRevision } from './toursSlice.js';

/** A tour's simplified track, or null until it has been read. */
export function useOutline(tourId) {
  const { database } = useServices();
  const load = useCallback(
    () => readOutline(database, tourId).then(trackFromSegments),
    [database, tourId],
  );
  return useLoaded(load, useSelector(selectToursRevision)).value;
}
