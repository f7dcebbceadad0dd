import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { growBbox } from '@radblatt/shared/geo/bbox.js';
import { buildMapLayers } from '../../cartography/layers/buildMapLayers.js';
import { createPool } from '../../database/createPool.js';
import { ContentError } from '../ContentError.js';
import { buildRoutingGraph } from '../graph/buildRoutingGraph.js';
import { buildPlaces } from '../places/buildPlaces.js';
import { buildSearchTerms } from '../places/buildSearchTerms.js';
import { buildServices } from '../places/buildServices.js';
import { openTerrain } from '../terrain/openTerrain.js';
import { removeOtherTerrain, storeTerrain, terrainDirOf } from '../terrain/terrainStore.js';
import { withContentLock } from '../withContentLock.js';
import { buildRoutes } from './buildRoutes.js';
import { buildSea } from './buildSea.js';
import { buildBarriers, buildWays } from './buildWays.js';
import { findCoverage, findLand, findTerrainTiles } from './coverage.js';
import { describeSources } from './describeSources.js';
import { replaceGeoSchema } from './replaceGeoSchema.js';
import { runOsm2pgsql } from './runOsm2pgsql.js';

const TERRAIN_SOURCE = 'NASA SRTM';
const SEA_MARGIN_M = 40_000;
const TERRAIN_MARGIN_M = 5000;
// Compiling these one-off queries takes PostgreSQL longer than it saves.
const SESSION_OPTIONS = '-c jit=off -c work_mem=64MB -c maintenance_work_mem=256MB';

/** Like Promise.all, but a failure waits for the other steps, so that none writes during clean-up. */
async function sideBySide(...steps) {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** Adds what lies under the ways, the terrain and the sea, and records the import's extent. */
async function buildGround({ pool, schema }, source) {
  const { rowCount: wayCount } = await pool.query(`SELECT FROM ${schema}.ways LIMIT 1`);
  const landBbox = await findLand({ pool, schema, cutBoxes: source.cutBoxes });
  if (wayCount === 0 || !landBbox) {
    throw new ContentError(`There are no roads or paths in ${source.files.join(', ')}.`);
  }

  const tiles = await findTerrainTiles({
    pool,
    schema,
    bbox: growBbox(landBbox, TERRAIN_MARGIN_M),
  });
  await storeTerrain({ fromDir: source.terrainDir, toDir: source.storedTerrainDir, tiles });
  await buildSea({
    pool,
    schema,
    waterFile: source.waterFile,
    bbox: growBbox(landBbox, SEA_MARGIN_M),
  });

  await pool.query(`
    CREATE TABLE ${schema}.import (
      id text, imported_at timestamptz, data_date date, terrain_source text,
      coverage geometry(MultiPolygon, 3857)
    )`);
  await pool.query(`INSERT INTO ${schema}.import VALUES ($1, now(), $2, $3, $4)`, [
    source.id,
    source.dataDate,
    TERRAIN_SOURCE,
    await findCoverage({ pool, schema }),
  ]);
}

async function buildSchema(target, source) {
  const { report } = target;
  report(`Loading ${source.files.join(', ')}`);
  await runOsm2pgsql({ ...target, files: source.files });

  report('Reading what each way means to a cyclist');
  await buildRoutes(target);
  await sideBySide(buildWays(target), buildBarriers(target), buildServices(target));

  report('Adding terrain and places');
  await sideBySide(buildGround(target, source), buildPlaces(target));

  report('Building the map layers, the routing graph and the search index');
  const terrain = openTerrain(source.storedTerrainDir);
  await sideBySide(
    buildRoutingGraph({ ...target, terrain }),
    buildMapLayers({ ...target, terrain }),
    buildSearchTerms(target),
  );
}

/**
 * Replaces all geodata with that of OpenStreetMap `files`, the SRTM tiles in `terrainDir` and,
 * optionally, the sea in `waterFile`. Until the very end, servers keep reading the previous import.
 */
export async function importGeodata({ databaseUrl, storageDir, report, ...inputs }) {
  const id = randomUUID();
  const storedTerrainDir = terrainDirOf(storageDir, id);
  const source = {
    ...inputs,
    ...(await describeSources({ ...inputs, report })),
    id,
    storedTerrainDir,
  };

  const pool = createPool(databaseUrl, { options: SESSION_OPTIONS });

  async function build(schema) {
    try {
      await buildSchema({ pool, databaseUrl, schema, report }, source);
    } catch (error) {
      await rm(storedTerrainDir, { recursive: true, force: true });
      throw error;
    }
  }

  try {
    await withContentLock(pool, async () => {
      await replaceGeoSchema(pool, build);
      await removeOtherTerrain(storageDir, id);
    });
  } finally {
    await pool.end();
  }
  return { id, dataDate: source.dataDate };
}
