import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createRouteRepository } from '../../repositories/routeRepository.js';
import { writeOsmSources } from '../../test/osmImport.js';
import { createScratchDatabase } from '../../test/scratchDatabase.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { importGeodata } from './importGeodata.js';

const BOX = [10.3, 47.7, 10.33, 47.73];

function drawLane(osm, [fromLon, toLon], lat) {
  const ends = [fromLon, toLon].map(lon => [lon, lat]);
  osm.way(ends, { highway: 'unclassified' });
}

describe('an extract with a box, imported with one that has none', () => {
  let database;
  let scratch;
  const isCovered = position => createRouteRepository(database.pool).isCovered(position);

  async function writeExtract(landscape) {
    return writeOsmSources(await mkdtemp(join(scratch.dir, 'extract-')), landscape);
  }

  beforeAll(async () => {
    [database, scratch] = await Promise.all([createScratchDatabase(), createScratchDir()]);
    const boxed = await writeExtract({
      bounds: BOX,
      draw: osm => drawLane(osm, [10.31, 10.5], 47.715),
    });
    const boxless = await writeExtract({
      firstId: 1000,
      draw(osm) {
        drawLane(osm, [10.7, 10.8], 47.205);
        osm.node([10.105, 47.105], { place: 'city', name: 'Sitz des Landkreises' });
      },
    });
    await importGeodata({
      databaseUrl: database.url,
      storageDir: scratch.dir,
      files: [...boxed.files, ...boxless.files],
      terrainDir: boxed.terrainDir,
      report: () => {},
    });
  });
  afterAll(() => Promise.all([database.drop(), scratch.remove()]));

  it('covers its box', async () => {
    expect(await isCovered([10.32, 47.716])).toBe(true);
  });

  it('still ends at its box, although a lane runs on', async () => {
    expect(await isCovered([10.45, 47.716])).toBe(false);
  });

  it('does not cut the other extract', async () => {
    expect(await isCovered([10.75, 47.206])).toBe(true);
  });

  it('does not cover a stray node far from any way', async () => {
    expect(await isCovered([10.105, 47.105])).toBe(false);
  });
});
