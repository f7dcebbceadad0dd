/** Outside production, Radblatt creates its own databases on the developer's PostgreSQL. */

import pg from 'pg';
import { completeDatabaseUrl } from './completeDatabaseUrl.js';
import { withConnection } from './withConnection.js';

/** The server that DATABASE_URL names, or else the local one. */
export function localServerUrl() {
  return completeDatabaseUrl(process.env.DATABASE_URL || 'postgresql:///postgres');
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
