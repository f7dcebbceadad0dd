import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { readManifest } from '../../data/regions/regionFiles.js';
import { selectInstalledRegions } from '../../data/regions/regionSelectors.js';
import { useServices } from '../../data/ServicesContext.js';
import { useLoaded } from '../../data/useLoaded.js';

const distinct = values => [...new Set(values)].sort();

/** What the downloaded maps were made from: their oldest and newest data date, and their terrain. */
export function useMapSources() {
  const { files } = useServices().device;
  const regions = useSelector(selectInstalledRegions);
  const terrain = useLoaded(
    useCallback(async () => {
      const manifests = await Promise.all(regions.map(region => readManifest(files, region)));
      return distinct(manifests.map(manifest => manifest.terrainSource));
    }, [files, regions]),
  );

  const dates = distinct(regions.map(region => region.dataDate));

  return { dataDates: dates.length > 2 ? [dates[0], dates.at(-1)] : dates, terrain };
}
