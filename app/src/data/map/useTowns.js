import { useEffect, useEffectEvent, useState } from 'react';
import { readTowns } from '../regions/regionFiles.js';
import { useServices } from '../ServicesContext.js';

/** The larger towns of these installed regions. The last list stays while a new one is read. */
export function useTowns(regions) {
  const { files } = useServices().device;
  const [towns, setTowns] = useState([]);
  const folders = regions.map(region => region.folder).join();

  // A region whose file cannot be read keeps its outline, and the others keep their towns.
  const readAll = useEffectEvent(async () => {
    const reads = await Promise.allSettled(regions.map(region => readTowns(files, region)));
    return reads.flatMap(read => read.value ?? []);
  });

  useEffect(() => {
    let isCurrent = true;
    readAll().then(found => isCurrent && setTowns(found));
    return () => {
      isCurrent = false;
    };
  }, [folders]);

  return towns;
}
