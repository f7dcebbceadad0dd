import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ContentError } from '../ContentError.js';

const STYLE_FILE = fileURLToPath(new URL('style.lua', import.meta.url));

/** Loads extracts into the raw tables of `schema`. */
export async function runOsm2pgsql({ databaseUrl, schema, files }) {
  // Every user of a machine can read a process's arguments, so the password goes another way.
  const address = new URL(databaseUrl);
  const password = address.password ? { PGPASSWORD: decodeURIComponent(address.password) } : {};
  address.password = '';

  const options = [
    '--output=flex',
    `--style=${STYLE_FILE}`,
    '--log-level=error',
    '--log-progress=false',
  ];
  try {
    await promisify(execFile)('osm2pgsql', [...options, `--database=${address}`, '--', ...files], {
      env: { ...process.env, ...password, GEO_SCHEMA: schema },
    });
  } catch (error) {
    if (error.code === 'ENOENT') throw new ContentError('osm2pgsql is not installed.');
    const reason = error.stderr?.split('ERROR: ').at(-1).trim() || `ended by ${error.signal}`;
    throw new ContentError(`osm2pgsql could not load ${files.join(', ')}: ${reason}`);
  }
}
