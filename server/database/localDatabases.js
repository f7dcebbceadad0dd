/** Outside production, Radblatt creates its own databases on the developer's PostgreSQL. */

import os from 'node:os';
import pg from 'pg';
import { withConnection } from './withConnection.js';

/** The server that DATABASE_URL names, or else the local one. */
export function localServerUrl() {
  const { DATABASE_URL, PGHOST = 'localhost', PGPORT = 5432, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const user = encodeURIComponent(PGUSER ?? os.userInfo().username);
  return `postgresql://${user}@${encodeURIComponent(PGHOST)}:${PGPORT}/postgres`;
}

function askServer(sql, values) {
  return withConnection(localServerUrl(), client => client.query(sql, values));
}

export function localDatabaseUrl(name) {
  const url = new URL(localServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function hasLocalDatabase(name) {
  const { rowCount } = await askServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount > 0;
}

export async function createLocalDatabase(name, { template = 'template1' } = {}) {
  await askServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)}`,
  );
}

export async function dropLocalDatabase(name) {
  await askServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
