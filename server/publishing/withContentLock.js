import { ContentError } from './ContentError.js';

/**
 * Runs `work(session)` as the only import or publish on the database. A publish needs one import
 * from its first tile to its last, and two publishes could give one version two contents.
 */
export async function withContentLock(pool, work) {
  const session = await pool.connect();
  try {
    const { rows } = await session.query(
      `SELECT pg_try_advisory_lock(hashtext('content')) AS "isFree"`,
    );
    if (!rows[0].isFree) {
      throw new ContentError('Another import or publish is running on this database.');
    }
    try {
      return await work(session);
    } finally {
      await session.query('SELECT pg_advisory_unlock_all()');
    }
  } finally {
    session.release(true);
  }
}
