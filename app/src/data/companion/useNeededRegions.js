import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { selectNeededRegions } from './neededRegions.js';

/**
 * The regions to get for positions that have no map, or null while there is no catalogue. The list
 * holds still while the rider buys and downloads them.
 */
export function useNeededRegions(positions) {
  const store = useStore();
  const hasCatalogue = useSelector(state => selectPublishedRegions(state).length > 0);
  return useMemo(
    () => (hasCatalogue ? selectNeededRegions(store.getState(), positions) : null),
    [store, hasCatalogue, positions],
  );
}
