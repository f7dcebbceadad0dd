import pg from 'pg';

const KEEP_ALIVE_MS = 10_000;

/**
 * A pool that outlives a database restart. `options` are those of `pg.Pool`.
 *
 * pg reports a lost connection as an event, and an event without a listener ends the process.
 * Nothing more has to be done about it: a query in flight fails by itself, and the pool replaces
 * the connection when it is next needed.
 */
export function createPool(databaseUrl, { onLostConnection = () => {}, ...options } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    ...options,
  });
  pool.on('error', onLostConnection);
  pool.on('acquire', client => client.on('error', onLostConnection));
  pool.on('release', (_error, client) => client.off('error', onLostConnection));
  return pool;
}
