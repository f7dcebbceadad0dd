import { toBbox } from './coordinates.js';
import { regionShowing, viewOf } from './viewport.js';

const PHONE = { width: 256, height: 512 };
const KEMPTEN = [10.3, 47.7];
// One tile of zoom 13 spans 360° / 2^13.
const TILE_DEGREES = 0.0439453125;

test('a map one tile wide spans one tile at the native zoom', () => {
  expect(regionShowing({ position: KEMPTEN }, PHONE).longitudeDelta).toBeCloseTo(TILE_DEGREES, 9);
});

test('a target is centred in what the padding leaves free', () => {
  const region = regionShowing({ position: KEMPTEN, zoom: 13 }, PHONE, { left: 128 });
  expect(region.longitude).toBeCloseTo(10.3 - TILE_DEGREES / 4, 9);
});

test('a box is fitted with a margin of 32 dp', () => {
  const [west, , east] = toBbox(regionShowing({ bbox: [10, 47.7, 10.6, 47.8] }, PHONE));
  expect([west, east]).toEqual([expect.closeTo(9.9, 6), expect.closeTo(10.7, 6)]);
});

test('a box with no size is not magnified without end', () => {
  const region = regionShowing({ bbox: [...KEMPTEN, ...KEMPTEN] }, PHONE);
  expect(viewOf(region, PHONE).zoom).toBe(14);
});

test('turning Apple’s map, which widens its region, does not change the zoom', () => {
  const turned = { longitude: 10.3, latitude: 47.7, longitudeDelta: 2 * TILE_DEGREES };
  expect(viewOf(turned, PHONE, { heading: 90 }).zoom).toBe(13);
});

test('at 51° north a dp of the native zoom is 12 m, which is 1:75,800 at 160 dp an inch', () => {
  const view = viewOf(regionShowing({ position: [10, 51] }, PHONE), PHONE);
  expect(view.metresPerDp).toBeCloseTo(12.02, 1);
});
