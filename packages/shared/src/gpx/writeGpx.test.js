import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackFromSegments } from '../track/segments.js';
import { readGpx } from './readGpx.js';
import { latitudes } from './test/gpxText.js';
import { writeGpx } from './writeGpx.js';

const TRACK = {
  geometry: [
    [10, 47, 700.5],
    [10, 47.01, null],
  ],
  segmentStarts: [0],
  times: [Date.UTC(2026, 4, 1, 8), null],
};

const write = tour => [...writeGpx({ name: 'Iller', track: TRACK, ...tour })].join('');
const writtenAndRead = tour => readGpx(Buffer.from(write(tour)));

test('a tour is written as GPX 1.1, without the heights and times that it lacks', () => {
  expect(write({ description: 'Flat' })).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Radblatt" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><name>Iller</name><desc>Flat</desc></metadata>
<trk><name>Iller</name><desc>Flat</desc>
<trkseg>
<trkpt lat="47.0000000" lon="10.0000000"><ele>700.5</ele><time>2026-05-01T08:00:00Z</time></trkpt>
<trkpt lat="47.0100000" lon="10.0000000"></trkpt>
</trkseg>
</trk>
</gpx>
`);
});

test.each([
  'Tom & Jerry',
  '</name></trk>',
  '<![CDATA[ ]]>',
  '&amp; &#228;',
  `"It's" <!-- 🚲`,
  '007',
])('the name %s comes back as it was', async name => {
  expect((await writtenAndRead({ name })).name).toBe(name);
});

test('characters that XML cannot hold are left out', () => {
  expect(write({ name: 'Il\u0000l\u001Be\uD83Dr' })).toContain('<name>Iller</name>');
});

test('a gap is kept where one piece of the text ends and the next begins', async () => {
  const geometry = latitudes(5002).map(lat => [10, lat, null]);
  const track = { geometry, segmentStarts: [0, 5000], times: null };
  expect((await writtenAndRead({ track })).track).toEqual(track);
});

test('any stored track comes back exactly', async () => {
  const degrees = fc.integer({ min: 1, max: 85e7 }).map(steps => steps / 1e7);
  const height = fc.option(fc.integer({ min: 1, max: 400_000 }).map(cm => cm / 100));
  const segment = fc.uniqueArray(fc.tuple(degrees, degrees, height), {
    minLength: 2,
    selector: point => point[0],
  });
  await fc.assert(
    fc.asyncProperty(fc.array(segment, { minLength: 1 }), async segments => {
      const line = trackFromSegments(segments);
      const track = { ...line, times: line.geometry.map((_, index) => 1.7e12 + index * 1250) };
      expect((await writtenAndRead({ track })).track).toEqual(track);
    }),
    { seed: 4 },
  );
});
