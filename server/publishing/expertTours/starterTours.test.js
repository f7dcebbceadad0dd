import path from 'node:path';
import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { expect, it } from 'vitest';
import { readRegions } from '../regions/readRegions.js';
import { readTourFiles } from './readTourFiles.js';

const contentDir = path.resolve(import.meta.dirname, '../../../content');
const regions = await readRegions(contentDir);
const tours = await readTourFiles(
  contentDir,
  regions.map(region => region.id),
);

it.each(regions.filter(region => region.freeOffer))(
  'offers at least three tours in $id',
  ({ id }) => {
    expect(tours.filter(tour => tour.regionId === id).length).toBeGreaterThanOrEqual(3);
  },
);

it('keeps the stops of every tour within its region', () => {
  const strays = tours.flatMap(({ regionId, stops = [] }) => {
    const { bbox } = regions.find(region => region.id === regionId);
    return stops.filter(stop => !bboxContains(bbox, stop.position));
  });
  expect(strays).toEqual([]);
});
