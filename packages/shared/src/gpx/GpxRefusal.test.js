import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GpxRefusal } from './GpxRefusal.js';
import { readGpx } from './readGpx.js';
import { gpxText, latitudes, pointsAt, trackText } from './test/gpxText.js';

const read = text => readGpx(Buffer.from(text));
const WHOLE = gpxText(trackText(pointsAt(latitudes(10), { inside: '<ele>700</ele>' }), 'Iller'));

test.each([
  ['an empty file', ''],
  ['a text file', 'Milk, bread, inner tubes'],
  ['another kind of XML', '<kml><LineString>10,47 10,48</LineString></kml>'],
  ['waypoints alone', gpxText(pointsAt([47, 48], { tag: 'wpt' }))],
  ['a single point', gpxText(trackText(pointsAt([47])))],
  ['a track that never moves', gpxText(trackText(pointsAt([47, 47, 47])))],
])('no track is found in %s', async (_, text) => {
  await expect(read(text)).rejects.toThrow('No track found');
});

test('a file of more than 20 MB is refused by its size', async () => {
  await expect(readGpx(new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toThrow('larger than 20 MB');
});

test('a file of more than 200,000 points is refused by their number', async () => {
  const text = gpxText(trackText(pointsAt([47]).repeat(200_001)));
  await expect(read(text)).rejects.toThrow('more than 200,000 points');
});

test('a file that is cut off anywhere is refused as damaged', async () => {
  for (let length = WHOLE.indexOf('<trk>'); length < WHOLE.length; length++) {
    await expect(read(WHOLE.slice(0, length))).rejects.toMatchObject({ reason: 'damaged' });
  }
});

test('a tag that is never closed does not quietly swallow the points after it', async () => {
  const points = pointsAt([47, 47.1]) + pointsAt([47.2], { inside: '<ele>700' }) + pointsAt([47.3]);
  await expect(read(gpxText(trackText(points)))).rejects.toMatchObject({ reason: 'damaged' });
});

test('whatever is spliced into a file, it is read or refused and nothing else', async () => {
  const splices = fc.record({
    start: fc.nat(WHOLE.length),
    lostChars: fc.nat(40),
    text: fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<',
        '>',
        '"',
        '<!--',
        '<![CDATA[',
        '<!DOCTYPE',
        '<?',
        '</trk>',
        '<trkseg>',
        '<gpx>',
        '&#0;',
        ' continued="true"',
      ),
    ),
  });
  await fc.assert(
    fc.asyncProperty(splices, ({ start, lostChars, text }) =>
      read(WHOLE.slice(0, start) + text + WHOLE.slice(start + lostChars)).then(
        ({ track }) =>
          track.geometry.every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90),
        error => error instanceof GpxRefusal,
      ),
    ),
    { seed: 4, numRuns: 1000 },
  );
});
