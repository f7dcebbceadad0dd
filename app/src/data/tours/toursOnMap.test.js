import { at } from '@radblatt/shared/touring/test/tracks.js';
import { launchApp } from '../../../test/launchApp.js';
import { installRegion } from '../../../test/regions.js';
import { catalogueTour } from '../../../test/tours.js';
import { findTappedTours } from './toursOnMap.js';

test('a shown tour that a lapse has hidden cannot be tapped', async () => {
  const app = await launchApp();
  const tour = catalogueTour();
  const { bbox } = await installRegion(app, { tours: [tour] });
  const tap = { position: at(0, 2000), reachM: 50, zoom: 13, area: bbox, shownTourId: tour.id };
  expect(await findTappedTours(app.services.database, { ...tap, usableRegionIds: [] })).toEqual([]);
});
