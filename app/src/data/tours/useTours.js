import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCatalogueRegions, selectUsableRegionIds } from '../regions/regionSelectors.js';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { listTours } from './tourQueries.js';
import { isTourAvailable, regionsOfTour } from './tourRegions.js';
import { selectToursRevision } from './toursSlice.js';

/** The tours of one type that the rider can use, each with its `regions`. */
export function useTours(type) {
  const { database } = useServices();
  const regions = useSelector(selectCatalogueRegions);
  const usableRegionIds = useSelector(selectUsableRegionIds);
  const load = useCallback(() => listTours(database, { type }), [database, type]);
  const { status, value, reload } = useLoaded(load, useSelector(selectToursRevision));

  const tours = useMemo(
    () =>
      (value ?? [])
        .filter(tour => isTourAvailable(tour, usableRegionIds))
        .map(tour => ({ ...tour, regions: regionsOfTour(tour, regions) })),
    [value, usableRegionIds, regions],
  );

  return { status, tours, reload, hasRegions: usableRegionIds.length > 0 };
}
