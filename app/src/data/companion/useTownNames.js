import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { readPlaces } from '../regions/regionFiles.js';
import { selectUsableRegions } from '../regions/regionSelectors.js';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';

// How far from its centre a place still lends its name.
const REACH_M_BY_TYPE = { city: 10_000, town: 6000, village: 3000 };

function townNameAt(position, places) {
  let nearest = { name: null, remoteness: 1 };
  for (const { type, name, lon, lat } of places) {
    if (!REACH_M_BY_TYPE[type]) continue;
    const remoteness = distanceM(position, [lon, lat]) / REACH_M_BY_TYPE[type];
    if (remoteness < nearest.remoteness) nearest = { name, remoteness };
  }
  return nearest.name;
}

/** For each position, the town or village there. A name is missing until, and unless, it is known. */
export function useTownNames(positions) {
  const { files } = useServices().device;
  const regions = useSelector(selectUsableRegions);
  const load = useCallback(() => {
    const names = positions.map(async position => {
      const region = regions.find(({ bbox }) => bboxContains(bbox, position));
      return region && townNameAt(position, await readPlaces(files, region));
    });
    return Promise.all(names);
  }, [files, regions, positions]);
  return useLoaded(load).value ?? [];
}
