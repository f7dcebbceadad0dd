import { distanceM } from '@radblatt/shared/geo/distance.js';
import { foldName, withoutSpaces } from '@radblatt/shared/names/foldName.js';
import { createPacer } from '@radblatt/shared/pacer.js';
import { readPlaces, readTowns } from '../regions/regionFiles.js';
import { rankNames } from './rankNames.js';

const NEAR_REGION_COUNT = 4;

function nearestFirst(regions, origin) {
  const awayM = region => distanceM(origin, region.centre);
  return [...regions].sort((one, other) => awayM(one) - awayM(other));
}

/**
 * Ranks the places of the downloaded regions together with `localResults`. Reading a hundred
 * regions takes too long for each keystroke, so the near ones and the towns of the others come
 * first. Only while nothing is spelled as it was typed does the search go on outwards, and
 * `onFirstResults` gets what there is to show meanwhile.
 */
export async function searchRegions(files, regions, { localResults, onFirstResults, ...request }) {
  const ordered = nearestFirst(regions, request.origin);
  const farRegions = ordered.slice(NEAR_REGION_COUNT);
  const typed = withoutSpaces(foldName(request.query));
  const letOthersRun = createPacer();
  let results = localResults;

  const isDone = () =>
    request.signal?.aborted ||
    results.some(result => !result.bbox && withoutSpaces(result.folded).includes(typed));

  async function include(read, region) {
    await letOthersRun();
    if (request.signal?.aborted) return;
    results = rankNames(results.concat(await read(files, region)), request);
  }

  for (const region of ordered.slice(0, NEAR_REGION_COUNT)) await include(readPlaces, region);
  for (const region of farRegions) await include(readTowns, region);

  if (farRegions.length > 0 && results.length > 0 && !isDone()) onFirstResults?.(results);
  for (const region of farRegions) {
    if (isDone()) break;
    await include(readPlaces, region);
  }
  return results;
}
