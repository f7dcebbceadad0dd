import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { lineIdentityOf } from './lineIdentity.js';
import { findTour, readTrack } from './tourQueries.js';
import { selectToursRevision } from './toursSlice.js';

/** Loads a tour without its line. The value is null if there is no such tour. */
export function useTourSummary(tourId) {
  const { database } = useServices();
  const load = useCallback(
    async () => (tourId ? findTour(database, tourId) : null),
    [database, tourId],
  );
  return useLoaded(load, useSelector(selectToursRevision));
}

/** A long track takes a second to read and draw, so it is read again only if the line has changed. */
function useTrackOf(tour) {
  const { database } = useServices();
  const tourId = tour?.id;
  const lineIdentity = tour && lineIdentityOf(tour);
  const load = useCallback(
    async () => lineIdentity && readTrack(database, tourId),
    [database, tourId, lineIdentity],
  );
  return useLoaded(load);
}

/** A tour with its full line. `status` is loading, ready, missing or failed. */
export function useTour(tourId) {
  const summary = useTourSummary(tourId);
  const track = useTrackOf(summary.value);

  const unfinished = [summary, track].find(part => part.status !== 'ready');
  if (unfinished) return { status: unfinished.status, retry: unfinished.reload };
  if (!track.value) return { status: 'missing' };
  return { status: 'ready', tour: summary.value, track: track.value };
}
