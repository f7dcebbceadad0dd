import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { buildBorders } from './buildBorders.js';
import { buildLandCover } from './buildLandCover.js';
import { buildOverviews } from './buildOverviews.js';

/** The import's map step: derives from a schema's geodata the tables that the two maps draw. */
export async function buildMapLayers({ pool, databaseUrl, schema, terrain, report }) {
  await buildLandCover({ pool, schema });
  await buildBorders({ pool, schema });

  // The sheets keep a core busy, and the import has other steps to drive meanwhile.
  const sheets = new Worker(new URL('sheetsWorker.js', import.meta.url), {
    workerData: { databaseUrl, schema, terrainDir: terrain.dir },
  });
  await once(sheets.on('message', report), 'exit');

  await buildOverviews({ pool, schema });
}
