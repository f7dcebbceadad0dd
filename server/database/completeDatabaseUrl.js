import os from 'node:os';
import pg from 'pg';
import { SetupError } from '../config/SetupError.js';

function readAddress(address) {
  try {
    return new pg.Client(address);
  } catch (error) {
    throw new SetupError(
      `DATABASE_URL cannot be read (${error.message}). Percent-encode any / or # in its password.`,
    );
  }
}

/**
 * Spells out the host and user that an address may leave out. Left to themselves, pg, osm2pgsql
 * and Mapnik would each assume others.
 */
export function completeDatabaseUrl(address) {
  const { host, user } = readAddress(address);
  // A `host` parameter overrides the host name, and pg misreads a socket that is named twice.
  const hostname = /[?&]host=/.test(address) ? 'localhost' : encodeURIComponent(host);
  // PostgreSQL allows a user without a host, and a URL does not.
  const url = new URL(address.replace('@/', `@${hostname}/`));
  url.hostname ||= hostname;
  url.username ||= user || os.userInfo().username;
  return url.href;
}
