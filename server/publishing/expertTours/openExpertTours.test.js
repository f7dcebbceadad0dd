import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { importOsm } from '../../test/osmImport.js';
import { createScratchDatabase } from '../../test/scratchDatabase.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { ContentError } from '../ContentError.js';
import { openExpertTours } from './openExpertTours.js';

const region = { id: 'de-tal', bbox: [10, 47.5, 10.6, 47.9] };
const station = { name: 'Bahnhof', position: [10.3, 47.7] };
const mill = { name: 'Mühle', position: [10.3, 47.701] };
const lake = { name: 'See', position: [10.301, 47.701] };

const texts = { name: 'Zum See', description: { de: 'Zum Baden.', en: 'For a swim.' } };
const GPX = `<gpx><trk><trkseg>
  <trkpt lat="47.7" lon="10.3"><ele>500</ele></trkpt>
  <trkpt lat="47.71" lon="10.3"><ele>540</ele></trkpt>
</trkseg></trk></gpx>`;

let database;
let scratch;
let terrain;

beforeAll(async () => {
  [database, scratch] = await Promise.all([createScratchDatabase(), createScratchDir()]);
  const imported = await importOsm({
    databaseUrl: database.url,
    storageDir: scratch.dir,
    bounds: [10.25, 47.65, 10.35, 47.75],
    draw: osm => osm.way([station.position, mill.position, lake.position], { highway: 'cycleway' }),
  });
  terrain = imported.terrain;
});

afterAll(() => Promise.all([database.drop(), scratch.remove()]));

/** The region's tours, from a tours folder that holds these files. */
async function publishFiles(files, report) {
  const contentDir = await mkdtemp(path.join(scratch.dir, 'content-'));
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(contentDir, 'tours', name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(
      file,
      typeof content === 'string' ? content : JSON.stringify({ ...texts, ...content }),
    );
  }
  const regionIds = [region.id, 'de-berg'];
  const expertTours = await openExpertTours({
    pool: database.pool,
    terrain,
    contentDir,
    regionIds,
  });
  return expertTours.forRegion(region, report);
}

async function publishTour(fields, gpx = GPX) {
  const [tour] = await publishFiles({ 'de-tal/see.json': fields, 'de-tal/see.gpx': gpx });
  return tour;
}

describe('a tour from stops', () => {
  const stops = [station, lake, mill];

  it('is routed through them in order', async () => {
    const { geometry } = await publishTour({ stops });
    expect(geometry).toEqual([station, mill, lake, mill].map(stop => [...stop.position, 500]));
  });

  it('takes its id from its region and file', async () => {
    expect(await publishTour({ stops })).toMatchObject({
      id: 'de-tal-expert-see',
      regionId: 'de-tal',
      type: 'expert',
    });
  });

  it('tells the rider that nobody has ridden it', async () => {
    expect((await publishTour({ stops })).descriptions).toEqual({
      de: 'Diese Tour wurde aus Kartendaten geplant und noch nicht abgefahren. Zum Baden.',
      en: 'This tour was planned from map data and has not yet been ridden. For a swim.',
    });
  });

  it('drops that note once an editor has ridden it', async () => {
    expect((await publishTour({ stops, isRidden: true })).descriptions).toEqual(texts.description);
  });

  it('is left out, with a report, if it leaves the imported data', async () => {
    const report = vi.fn();
    const beyond = { name: 'Nachbarort', position: [10.5, 47.7] };

    expect(await publishFiles({ 'de-tal/see.json': { stops: [station, beyond] } }, report)).toEqual(
      [],
    );
    expect(report).toHaveBeenCalledWith(expect.stringContaining('left out "Zum See"'));
  });
});

describe('a tour from a GPX file', () => {
  it('has the figures of its track', async () => {
    expect(await publishTour({ gpx: 'see.gpx' })).toMatchObject({
      lengthKm: expect.closeTo(1.112),
      ascentM: 40,
    });
  });

  it('takes its heights from the terrain if the file has none', async () => {
    const { geometry } = await publishTour({ gpx: 'see.gpx' }, GPX.replace(/<ele>.*<\/ele>/g, ''));
    expect(geometry.map(([, , ele]) => ele)).toEqual([500, 500]);
  });

  it('counts as ridden', async () => {
    expect((await publishTour({ gpx: 'see.gpx' })).descriptions).toEqual(texts.description);
  });
});

describe('the tours folder', () => {
  it('may be absent', async () => {
    expect(await publishFiles({})).toEqual([]);
  });

  it('keeps each region’s tours to itself', async () => {
    expect(await publishFiles({ 'de-berg/see.json': { stops: [station, lake] } })).toEqual([]);
  });

  it('may hold hidden files', async () => {
    expect(await publishFiles({ 'de-tal/._see.json': 'not JSON' })).toEqual([]);
  });

  it('refuses a folder that is no region', async () => {
    const publishing = publishFiles({ 'de-thal/see.json': { stops: [station, lake] } });
    await expect(publishing).rejects.toThrow(/de-thal.*regions\.json/);
  });
});

it.each([
  [
    'a missing language',
    { stops: [station, lake], description: { de: 'Baden' } },
    'description.en: is missing',
  ],
  ['neither stops nor a file', {}, 'needs either "stops" or "gpx"'],
  ['a loop with no stop on the way', { stops: [station, station] }, 'all stops lie at one place'],
  ['a single stop', { stops: [station] }, 'needs a start and a finish'],
  [
    'swapped coordinates',
    { stops: [station, { name: 'See', position: [47.7, 10.3] }] },
    'See is outside de-tal',
  ],
  [
    'a stop far from any way',
    { stops: [station, { name: 'Alm', position: [10.34, 47.74] }] },
    'no route from Bahnhof to Alm',
  ],
  ['a missing GPX file', { gpx: 'gone.gpx' }, 'gone.gpx'],
])('tells the editor of %s', async (_mistake, fields, message) => {
  const error = await publishTour(fields).catch(caught => caught);
  expect(error).toBeInstanceOf(ContentError);
  expect(error.message).toContain(message);
});

it('tells the editor of a track that lies elsewhere', async () => {
  const publishing = publishTour({ gpx: 'see.gpx' }, GPX.replaceAll('10.3', '12.3'));
  await expect(publishing).rejects.toThrow('never enters de-tal');
});
