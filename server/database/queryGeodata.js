const UNDEFINED_TABLE = '42P01';

/** The rows of a query on the schema `geo`. Before the first import there are none. */
export async function queryGeodata(pool, query) {
  try {
    return (await pool.query(query)).rows;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) return [];
    throw error;
  }
}
