import { fewestRegions } from '@radblatt/shared/touring/mapCoverage.js';
import { selectCatalogueRegions, selectUsableRegionIds } from '../regions/regionSelectors.js';
import { selectRegionStatus } from '../regions/storeSelectors.js';

// More than any download weighs, so that a region that costs nothing is always preferred.
const BURDEN_OF_BUYING = 1e12;

/** The fewest regions that would put these positions on the map: the cheapest, then the smallest. */
export function selectNeededRegions(state, positions) {
  const usableIds = selectUsableRegionIds(state);
  const candidates = selectCatalogueRegions(state).filter(({ id }) => !usableIds.includes(id));
  const burdenOf = region =>
    region.packageBytes +
    (selectRegionStatus(state, region).access === 'purchasable' ? BURDEN_OF_BUYING : 0);
  return fewestRegions(positions, candidates, burdenOf);
}
