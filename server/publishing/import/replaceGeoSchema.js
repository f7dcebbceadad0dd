import { randomBytes } from 'node:crypto';

async function dropLeftovers(pool) {
  const { rows } = await pool.query(
    `SELECT nspname FROM pg_namespace WHERE nspname ~ '^geo_(old|next_[0-9a-f]+)$'`,
  );
  for (const { nspname } of rows) await pool.query(`DROP SCHEMA ${nspname} CASCADE`);
}

/**
 * Has `build(schema)` fill a schema beside the live one, then swaps the two. If the build fails,
 * the live schema is as it was.
 */
export async function replaceGeoSchema(pool, build) {
  // The osm2pgsql of an import that was killed may still be running, and must not find our tables.
  const nextSchema = `geo_next_${randomBytes(4).toString('hex')}`;

  await dropLeftovers(pool);
  try {
    await pool.query(`CREATE SCHEMA ${nextSchema}`);
    await build(nextSchema);
    // One query is one transaction. Renaming locks no table, so no reader waits for it.
    await pool.query(`
      CREATE SCHEMA IF NOT EXISTS geo;
      ALTER SCHEMA geo RENAME TO geo_old;
      ALTER SCHEMA ${nextSchema} RENAME TO geo`);
  } finally {
    await dropLeftovers(pool);
  }
}
