import { execFile } from 'node:child_process';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeOsmSources } from '../test/osmImport.js';
import { createScratchDatabase } from '../test/scratchDatabase.js';
import { createScratchDir } from '../test/scratchDir.js';
import { smallValley, VALLEY_BBOX } from '../test/smallValley.js';
import { writeInto } from './packages/writeInto.js';

const COMMAND = path.join(import.meta.dirname, 'content.js');
const REGIONS = [
  { id: 'de-valley', name: 'Tal', country: 'DE', bbox: VALLEY_BBOX, freeOffer: true },
  { id: 'de-coast', name: 'Küste', country: 'DE', bbox: [8, 53, 9, 54], freeOffer: true },
];

const database = await createScratchDatabase();
const { dir, remove } = await createScratchDir();
afterAll(() => Promise.all([database.drop(), remove()]));
await writeInto(dir, 'regions.json', JSON.stringify(REGIONS));

function content(...args) {
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    STORAGE_DIR: 'storage',
    CONTENT_DIR: dir,
  };
  return new Promise(resolve => {
    execFile(process.execPath, [COMMAND, ...args], { cwd: dir, env }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
}

const failure = message => ({ status: 1, stderr: expect.stringContaining(message) });

test('publish asks for an import first', async () => {
  expect(await content('publish', 'de-valley')).toEqual({
    status: 1,
    stdout: '',
    stderr: 'There is no data to publish. Run the import first.\n',
  });
});

test('publish asks which regions', async () => {
  expect(await content('publish')).toMatchObject(failure('Either name the regions'));
});

test('import names a file that is missing', async () => {
  expect(await content('import', '--terrain', dir, 'absent.osm.pbf')).toMatchObject(
    failure('absent.osm.pbf'),
  );
});

describe('after an import', () => {
  beforeAll(async () => {
    const { files, terrainDir } = await writeOsmSources(dir, smallValley());
    expect(await content('import', '--terrain', terrainDir, ...files)).toMatchObject({ status: 0 });
  });

  test('publish --all reports what it left out', async () => {
    expect(await content('publish', '--all', '--jobs', '1')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(
        'Left out, with no data in the import: de-coast\nRegions published: 1',
      ),
    });
  });

  test('publish fails for a named region that has no data', async () => {
    expect(await content('publish', 'de-coast')).toMatchObject(
      failure('no data in the import: de-coast'),
    );
  });
});

describe('inspect', () => {
  test('prints a file’s figures as JSON', async () => {
    const points = '<trkpt lat="47.7" lon="10.3"/><trkpt lat="47.8" lon="10.3"/>';
    await writeInto(
      dir,
      'north.gpx',
      `<gpx><trk><name>North</name><trkseg>${points}</trkseg></trk></gpx>`,
    );
    const { stdout } = await content('inspect', 'north.gpx');
    expect(JSON.parse(stdout)).toMatchObject({
      name: 'North',
      points: 2,
      lengthKm: expect.closeTo(11.12),
    });
  });

  test('fails with the app’s refusal', async () => {
    await writeInto(dir, 'list.txt', 'bread, tubes');
    expect(await content('inspect', 'list.txt')).toMatchObject(failure('No track found'));
  });
});
