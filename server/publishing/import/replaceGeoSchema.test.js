import { readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { importForTests } from '../../test/osmFixture.js';
import { writeOsmSources } from '../../test/osmImport.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { importGeodata } from './importGeodata.js';
import { readImport } from './readImport.js';
import { replaceGeoSchema } from './replaceGeoSchema.js';

const street = name => osm =>
  osm.way(
    [
      [10.3, 47.7],
      [10.31, 47.7],
    ],
    { highway: 'residential', name },
  );

describe('importing over live data', () => {
  const live = importForTests({ draw: street('Alte Straße') });
  let scratch;
  let sources;

  beforeEach(async () => {
    scratch = await createScratchDir();
    sources = await writeOsmSources(scratch.dir, { draw: street('Neue Straße') });
  });
  afterEach(() => scratch.remove());

  const runImport = changes =>
    importGeodata({
      databaseUrl: live.databaseUrl,
      storageDir: live.storageDir,
      report: () => {},
      ...sources,
      ...changes,
    });
  const storedTerrain = () => readdir(join(live.storageDir, 'terrain'));

  it('replaces the ways', async () => {
    await runImport();

    expect((await live.pool.query('SELECT name FROM geo.ways')).rows).toEqual([
      { name: 'Neue Straße' },
    ]);
  });

  it('removes the terrain of the import before', async () => {
    const { id } = await runImport();

    expect(await storedTerrain()).toEqual([id]);
  });

  it('prefers the date that the editor gives', async () => {
    await runImport({ dataDate: '2018-10-02' });

    expect(await readImport(live.pool)).toMatchObject({ dataDate: '2018-10-02' });
  });

  it('leaves the live import and its terrain alone when it fails halfway', async () => {
    const before = await readImport(live.pool);
    await truncate(join(sources.terrainDir, 'N47E010.hgt'), 100);

    await expect(runImport()).rejects.toThrow('N47E010.hgt');

    expect(await readImport(live.pool)).toEqual(before);
    expect(await storedTerrain()).toEqual([before.id]);
  });

  describe('after an import that was killed', () => {
    const leaveHalfBuilt = () =>
      new Promise(resolve => {
        replaceGeoSchema(live.pool, schema => new Promise(() => resolve(schema)));
      });

    it('clears its schema away', async () => {
      const schema = await leaveHalfBuilt();

      await runImport();

      const { rows } = await live.pool.query('SELECT to_regnamespace($1) AS found', [schema]);
      expect(rows).toEqual([{ found: null }]);
    });

    it('builds where its loader cannot write', async () => {
      expect(await leaveHalfBuilt()).not.toBe(await leaveHalfBuilt());
    });
  });

  it('names a missing extract', async () => {
    await expect(runImport({ files: ['nowhere.osm.pbf'] })).rejects.toThrow(
      'nowhere.osm.pbf does not exist.',
    );
  });

  it('names a truncated extract', async () => {
    await truncate(sources.files[0], 150);

    await expect(runImport()).rejects.toThrow(`could not load ${sources.files[0]}`);
  });

  it('refuses an extract without ways', async () => {
    await writeOsmSources(scratch.dir, {
      draw: osm => osm.node([10.3, 47.7], { place: 'village' }),
    });

    await expect(runImport()).rejects.toThrow('There are no roads or paths in');
  });

  it('names the terrain tile that its land lacks', async () => {
    await rm(join(sources.terrainDir, 'N47E010.hgt'));

    await expect(runImport()).rejects.toThrow('Add N47E010.hgt to');
  });

  it('names a water file that is no shapefile', async () => {
    const waterFile = join(scratch.dir, 'water.shp');
    await writeFile(waterFile, 'not a shapefile');

    await expect(runImport({ waterFile })).rejects.toThrow(
      'water.shp cannot be read as a shapefile',
    );
  });

  it('refuses a truncated water file', async () => {
    const seaRings = [
      [
        [10, 48],
        [10, 49],
        [11, 48],
        [10, 48],
      ],
    ];
    const { waterFile } = await writeOsmSources(scratch.dir, { draw: street('Deich'), seaRings });
    await truncate(waterFile, 180);

    await expect(runImport({ waterFile })).rejects.toThrow('cannot be read as a shapefile');
  });

  it('refuses a date that is none', async () => {
    await expect(runImport({ dataDate: '2.10.2018' })).rejects.toThrow('"2.10.2018" is not a date');
  });
});
