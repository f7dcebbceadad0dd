import { describe, expect, test } from 'vitest';
import { readGpx } from './readGpx.js';
import { gpxText, latitudes, pointsAt, trackText } from './test/gpxText.js';

const read = (body, options) => readGpx(Buffer.from(gpxText(body)), options);
const latsOf = ({ track }) => track.geometry.map(point => point[1]);
const named = name => trackText(undefined, name);
const holding = inside => trackText(pointsAt([47, 47.01], { inside }));
const ROUTE = `<rte>${pointsAt([48, 48.01], { tag: 'rtept' })}</rte>`;

describe('the line', () => {
  test('a route is read where there is no track', async () => {
    expect(latsOf(await read(ROUTE))).toEqual([48, 48.01]);
  });

  test('of a track and a route, only the track is read', async () => {
    expect(latsOf(await read(ROUTE + trackText()))).toEqual([47, 47.01]);
  });

  test('an empty track does not hide a route', async () => {
    expect(latsOf(await read(ROUTE + trackText('')))).toEqual([48, 48.01]);
  });

  test('several tracks are the segments of one tour', async () => {
    const { track } = await read(trackText() + trackText('') + trackText());
    expect(track.segmentStarts).toEqual([0, 2]);
  });

  test('Garmin’s shape points lie between their route points', async () => {
    const inside = `<extensions><x:RoutePointExtension><x:rpt lat="48.5" lon="10"/></x:RoutePointExtension></extensions>`;
    const points = pointsAt([48], { tag: 'rtept', inside }) + pointsAt([49], { tag: 'rtept' });
    expect(latsOf(await read(`<rte>${points}</rte>`))).toEqual([48, 48.5, 49]);
  });

  test.each([
    'lat="undefined" lon="10"',
    'lat="" lon="10"',
    'lat="91" lon="10"',
    'lon="10"',
    'lat="0" lon="0"',
  ])('a point with %s is left out', async attributes => {
    const points = `${pointsAt([47])}<trkpt ${attributes}/>${pointsAt([47.01])}`;
    expect(latsOf(await read(trackText(points)))).toEqual([47, 47.01]);
  });

  test('a decimal comma is read as a point', async () => {
    expect(latsOf(await read(trackText(pointsAt(['47,5', '47,6']))))).toEqual([47.5, 47.6]);
  });

  test('points in a comment or in CDATA are not points', async () => {
    const points = `<!-- </trkseg> ${pointsAt([1])} -->${pointsAt([47, 47.01])}`;
    expect(latsOf(await read(trackText(points, '<![CDATA[<trkpt>]]>')))).toEqual([47, 47.01]);
  });

  test('elements may carry a namespace prefix', async () => {
    const text = gpxText().replace(/<(\/?)(?=\w)/g, '<$1g:');
    expect(latsOf(await readGpx(Buffer.from(text)))).toEqual([47, 47.01]);
  });
});

describe('a file that is read in slices', () => {
  const longTrack = trackText(pointsAt(latitudes(5000)), 'Long');

  test('keeps every point, in order', async () => {
    expect(latsOf(await read(longTrack))).toEqual(latitudes(5000));
  });

  test('gains no gaps', async () => {
    expect((await read(longTrack + longTrack)).track.segmentStarts).toEqual([0, 5000]);
  });

  test('reports its progress up to the whole', async () => {
    const shares = [];
    await read(longTrack, { onProgress: share => shares.push(share) });
    expect(shares[0]).toBeLessThan(0.5);
    expect(shares.at(-1)).toBe(1);
  });
});

describe('heights and times', () => {
  test('a height is kept', async () => {
    expect((await read(holding('<ele> -2.5 </ele>'))).track.geometry[0]).toEqual([10, 47, -2.5]);
  });

  test.each(['', '<ele/>', '<ele>none</ele>', '<ele>-32768</ele>', '<ele>0</ele>'])(
    'with "%s" in every point, heights are unknown',
    async inside => {
      expect((await read(holding(inside))).track.geometry[0][2]).toBeNull();
    },
  );

  test.each([
    '2026-05-01T08:00:00Z',
    '2026-05-01T10:00:00.000+02:00',
    '2026-05-01T10:00:00+0200',
    '2026-05-01T08:00:00',
    '2026-05-01 08:00:00',
  ])('the time %s is eight o’clock UTC', async time => {
    const { track } = await read(holding(`<time>${time}</time>`));
    expect(track.times[0]).toBe(Date.UTC(2026, 4, 1, 8));
  });

  test('a time that could mean two days is unknown', async () => {
    expect((await read(holding('<time>01/05/2026</time>'))).track.times).toBeNull();
  });
});

describe('texts', () => {
  test.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${gpxText(named('Füssen'))}`)],
    ['Latin-1', Buffer.from(gpxText(named('Füssen'), 'ISO-8859-1'), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${gpxText(named('Füssen'), 'UTF-16')}`, 'utf16le')],
    ['UTF-8 that claims to be UTF-16', Buffer.from(gpxText(named('Füssen'), 'UTF-16'))],
    ['character references', Buffer.from(gpxText(named('F&#252;ssen')))],
  ])('an umlaut is read from %s', async (_, bytes) => {
    expect((await readGpx(bytes)).name).toBe('Füssen');
  });

  test('a name that looks like a number stays as it is', async () => {
    expect((await read(named('007'))).name).toBe('007');
  });

  test('a single track names the tour', async () => {
    expect((await read(`<metadata><name>Export</name></metadata>${named('Iller')}`)).name).toBe(
      'Iller',
    );
  });

  test('the file names a tour of several tracks', async () => {
    const body = `<metadata><name>Iller</name></metadata>${named('Day 1')}${named('Day 2')}`;
    expect((await read(body)).name).toBe('Iller');
  });

  test('entities that the file declares are not expanded', async () => {
    const text = gpxText(named('&big;')).replace('<gpx', '<!DOCTYPE gpx [<!ENTITY big "ha">]><gpx');
    expect((await readGpx(Buffer.from(text))).name).toBe('&big;');
  });

  test('a waypoint has its name, description and symbol', async () => {
    const inside = '<name>Inn</name><desc>Cake</desc><sym>Restaurant</sym>';
    const { waypoints } = await read(pointsAt([47.5], { tag: 'wpt', inside }) + trackText());
    expect(waypoints).toEqual([
      { name: 'Inn', description: 'Cake', symbol: 'Restaurant', position: [10, 47.5] },
    ]);
  });
});

test('a description of megabytes is clipped before it is parsed', async () => {
  const { description } = await read(`<desc>${'long '.repeat(3_800_000)}</desc>${trackText()}`);
  expect(description.length).toBeCloseTo(100_000, -2);
});
