import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectUsableRegionIds } from '../regions/regionSelectors.js';
import { useServices } from '../ServicesContext.js';
import { useLatestList } from '../useLatestList.js';
import { useLoaded } from '../useLoaded.js';
import { findTappedTours, listDrawnTours } from './toursOnMap.js';
import { selectShownTourId, selectToursRevision } from './toursSlice.js';

export function useDrawnTours(area) {
  const { database } = useServices();
  const usableRegionIds = useSelector(selectUsableRegionIds);
  const load = useCallback(
    () => listDrawnTours(database, { area, usableRegionIds }),
    [database, area, usableRegionIds],
  );
  return useLatestList(load, useSelector(selectToursRevision));
}

/** The tours under a tap, `{position, reachM, area, zoom}`: none until they have been read. */
export function useTappedTours(tap) {
  const { database } = useServices();
  const { getState } = useStore();
  const load = useCallback(
    () =>
      findTappedTours(database, {
        ...tap,
        usableRegionIds: selectUsableRegionIds(getState()),
        shownTourId: selectShownTourId(getState()),
      }),
    [database, getState, tap],
  );
  return useLoaded(load).value ?? [];
}
