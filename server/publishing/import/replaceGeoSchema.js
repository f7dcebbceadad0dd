const NEXT_SCHEMA = 'geo_next';

/**
 * Has `build(schema)` fill a schema beside the live one, then swaps the two. If the build fails,
 * the live schema is as it was.
 */
export async function replaceGeoSchema(pool, build) {
  const dropLeftovers = () => pool.query(`DROP SCHEMA IF EXISTS ${NEXT_SCHEMA}, geo_old CASCADE`);

  await dropLeftovers();
  try {
    await pool.query(`CREATE SCHEMA ${NEXT_SCHEMA}`);
    await build(NEXT_SCHEMA);
    // One query is one transaction. Renaming locks no table, so no reader waits for it.
    await pool.query(`
      CREATE SCHEMA IF NOT EXISTS geo;
      ALTER SCHEMA geo RENAME TO geo_old;
      ALTER SCHEMA ${NEXT_SCHEMA} RENAME TO geo`);
  } finally {
    await dropLeftovers();
  }
}
