import { parentPort, workerData } from 'node:worker_threads';
import { createPool } from '../../database/createPool.js';
import { openTerrain } from '../../publishing/terrain/openTerrain.js';
import { buildSheets } from './buildSheets.js';

const { databaseUrl, schema, terrainDir } = workerData;
const pool = createPool(databaseUrl, { max: 2, options: '-c jit=off -c work_mem=64MB' });
try {
  await buildSheets({
    pool,
    schema,
    terrain: openTerrain(terrainDir),
    report: message => parentPort.postMessage(message),
  });
} finally {
  await pool.end();
}
