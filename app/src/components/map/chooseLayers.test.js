import { chooseLayers } from './chooseLayers.js';

const KEMPTEN = { bbox: [10, 47, 11, 48] };
const AUGSBURG = { bbox: [10.5, 47.9, 11.5, 49] };
const INSIDE = [10.2, 47.2, 10.3, 47.3];
const AT_THE_EDGE = [9.95, 47.2, 10.05, 47.3];

const layersFor = ({ layer = 'cycle', bbox = INSIDE, zoom = 13, isOnline = true }) =>
  chooseLayers({ layer, view: { bbox, zoom }, usableRegions: [KEMPTEN, AUGSBURG], isOnline });

test('only the regions in view are mounted', () => {
  expect(layersFor({}).regions).toEqual([KEMPTEN]);
});

test('where regions overlap, both are mounted', () => {
  expect(layersFor({ bbox: [10.6, 47.95, 10.7, 48.05] }).regions).toEqual([KEMPTEN, AUGSBURG]);
});

test('the cycle map is hidden below zoom 10', () => {
  expect(layersFor({ zoom: 9.9 }).regions).toEqual([]);
});

test('"cycle" fetches no open map inside a region, however close', () => {
  expect(layersFor({ zoom: 17 }).openMap).toBeNull();
});

test('the open map fills the view beyond a region’s edge', () => {
  expect(layersFor({ bbox: AT_THE_EDGE })).toEqual({ regions: [KEMPTEN], openMap: 'beneath' });
});

test('"both" puts the open map on top only above zoom 14', () => {
  const places = [14, 14.1].map(zoom => layersFor({ layer: 'both', zoom }).openMap);
  expect(places).toEqual([null, 'onTop']);
});

test('"open" shows the open map alone', () => {
  expect(layersFor({ layer: 'open' })).toEqual({ regions: [], openMap: 'beneath' });
});

test('offline, the cycle map stays although "open" is chosen', () => {
  expect(layersFor({ layer: 'open', isOnline: false })).toEqual({
    regions: [KEMPTEN],
    openMap: null,
  });
});
