import { toBbox } from './coordinates.js';
import { frameTarget, regionAround, viewOf } from './viewport.js';

const PHONE = { width: 256, height: 512 };
const KEMPTEN = [10.3, 47.7];
// One tile of zoom 13 spans 360° / 2^13.
const TILE_DEGREES = 0.0439453125;

function westAndEastShowing(bbox, padding) {
  const [west, , east] = toBbox(regionAround(frameTarget({ bbox }, PHONE, padding), PHONE));
  return [west, east].map(degrees => Number(degrees.toFixed(6)));
}

test('a map one tile wide spans one tile', () => {
  const region = regionAround({ position: KEMPTEN, zoom: 13 }, PHONE);
  expect(region.longitudeDelta).toBeCloseTo(TILE_DEGREES, 9);
});

test('a position is shown at the native zoom unless another is given', () => {
  expect(frameTarget({ position: KEMPTEN }, PHONE)).toEqual({ position: KEMPTEN, zoom: 13 });
});

test('a box is fitted with a margin of 32 dp', () => {
  expect(westAndEastShowing([10, 47.7, 10.6, 47.8])).toEqual([9.9, 10.7]);
});

test('a filling box one tile wide and much higher is shown at that tile’s zoom', () => {
  const bbox = [10, 47, 10 + TILE_DEGREES, 48];
  expect(frameTarget({ bbox, isFilling: true }, PHONE).zoom).toBeCloseTo(13, 6);
});

test('a box keeps clear of the padding', () => {
  expect(westAndEastShowing([10, 47.7, 10.4, 47.8], { left: 64 })).toEqual([9.7, 10.5]);
});

test('a box with no size is not magnified without end', () => {
  expect(frameTarget({ bbox: [...KEMPTEN, ...KEMPTEN] }, PHONE).zoom).toBe(14);
});

test('turning Apple’s map, which widens its region, does not change the zoom', () => {
  const turned = { longitude: 10.3, latitude: 47.7, longitudeDelta: 2 * TILE_DEGREES };
  expect(viewOf(turned, PHONE, { heading: 90 }).zoom).toBe(13);
});

test('at 51° north a dp of the native zoom is 12 m, which is 1:75,800 at 160 dp an inch', () => {
  const view = viewOf(regionAround({ position: [10, 51], zoom: 13 }, PHONE), PHONE);
  expect(view.metresPerDp).toBeCloseTo(12.02, 1);
});
