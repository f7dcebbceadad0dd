import { ContentError } from '../ContentError.js';

const NEXT_SCHEMA = 'geo_next';

/**
 * Has `build(schema)` fill a schema beside the live one, then swaps the two. If the build fails,
 * the live schema is as it was. `afterSwap` runs while other imports are still locked out.
 */
export async function replaceGeoSchema(pool, { build, afterSwap }) {
  const session = await pool.connect();
  const dropLeftovers = () =>
    session.query(`DROP SCHEMA IF EXISTS ${NEXT_SCHEMA}, geo_old CASCADE`);
  try {
    const { rows } = await session.query(
      `SELECT pg_try_advisory_lock(hashtext('geo import')) AS "isFree"`,
    );
    if (!rows[0].isFree) throw new ContentError('Another import is running on this database.');

    try {
      await dropLeftovers();
      await session.query(`CREATE EXTENSION IF NOT EXISTS postgis; CREATE SCHEMA ${NEXT_SCHEMA}`);
      await build(NEXT_SCHEMA);
      // One query is one transaction. Renaming locks no table, so no reader waits for it.
      await session.query(`
        CREATE SCHEMA IF NOT EXISTS geo;
        ALTER SCHEMA geo RENAME TO geo_old;
        ALTER SCHEMA ${NEXT_SCHEMA} RENAME TO geo`);
      await afterSwap();
    } finally {
      await dropLeftovers();
    }
  } finally {
    // Closing the connection frees the lock.
    session.release(true);
  }
}
