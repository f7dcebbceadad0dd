/**
 * The sample landscape, passed through the real import and publish, and kept until the code
 * changes. It has a database and a folder of its own, so no production server can come to serve it.
 */

import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  createLocalDatabase,
  dropLocalDatabase,
  hasLocalDatabase,
  localDatabaseUrl,
  localServerUrl,
} from '@radblatt/server/database/localDatabases.js';
import { migrate } from '@radblatt/server/database/migrate.js';
import { withConnection } from '@radblatt/server/database/withConnection.js';
import { importGeodata } from '@radblatt/server/publishing/import/importGeodata.js';
import { publishRegions } from '@radblatt/server/publishing/regions/publishRegions.js';
import { writeSampleLandscape } from '../landscape/writeSampleLandscape.js';
import { sampleFingerprint } from './sampleFingerprint.js';

const SAMPLES_DIR = path.resolve(import.meta.dirname, '../../.dev/samples');
// Holds the fingerprint of the last sample that was built to the end.
const LATEST_FILE = path.join(SAMPLES_DIR, '../latest-sample');
const WORKER_COUNT = Math.min(4, availableParallelism());

function sampleOf(fingerprint) {
  const dir = path.join(SAMPLES_DIR, fingerprint);
  const database = `radblatt_sample_${fingerprint}`;
  return { fingerprint, database, dir, storageDir: path.join(dir, 'storage') };
}

async function findLatest() {
  if (!existsSync(LATEST_FILE)) return null;
  const sample = sampleOf(await readFile(LATEST_FILE, 'utf8'));
  return existsSync(sample.dir) && (await hasLocalDatabase(sample.database)) ? sample : null;
}

async function remove({ database, dir }) {
  await dropLocalDatabase(database);
  await rm(dir, { recursive: true, force: true });
}

async function build(sample, report) {
  await remove(sample);
  await mkdir(sample.dir, { recursive: true });
  await createLocalDatabase(sample.database);
  const target = {
    databaseUrl: localDatabaseUrl(sample.database),
    storageDir: sample.storageDir,
    report,
  };
  await migrate(target.databaseUrl);

  report('Making up the sample landscape');
  const { osmFile, terrainDir, contentDir } = await writeSampleLandscape(sample.dir);
  await importGeodata({ ...target, files: [osmFile], terrainDir });
  const { withoutData, refused } = await publishRegions({
    ...target,
    contentDir,
    workerCount: WORKER_COUNT,
  });
  if (withoutData.length > 0 || refused.length > 0) {
    throw new Error(`The sample is incomplete: ${JSON.stringify({ withoutData, refused })}`);
  }
}

async function buildUnlessCurrent(report) {
  const sample = sampleOf(await sampleFingerprint());
  if ((await findLatest())?.fingerprint === sample.fingerprint) return sample;

  await build(sample, report);
  await writeFile(LATEST_FILE, sample.fingerprint);
  for (const fingerprint of await readdir(SAMPLES_DIR)) {
    if (fingerprint !== sample.fingerprint) await remove(sampleOf(fingerprint));
  }
  return sample;
}

/**
 * Gives the published sample's `database` name and `storageDir`. They are originals: copy them.
 * With KEEP_SAMPLE set, the last sample is taken even if the code has changed since.
 */
export async function publishSample(report) {
  const kept = process.env.KEEP_SAMPLE ? await findLatest() : null;
  if (kept) return kept;

  // Of several test runs that start together, one builds and the others wait.
  return withConnection(localServerUrl(), async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [SAMPLES_DIR]);
    return buildUnlessCurrent(report);
  });
}
