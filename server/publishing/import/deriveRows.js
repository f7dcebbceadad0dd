import Cursor from 'pg-cursor';

const BATCH_ROWS = 5000;

/**
 * Fills the table `into` from the rows of the query `from`, a batch at a time, so that memory does
 * not grow with the data. `derive` turns one row into a list of rows, keyed by column name.
 */
export async function deriveRows(pool, { from, into, derive }) {
  const insert = rows =>
    pool.query(`INSERT INTO ${into} SELECT * FROM json_populate_recordset(NULL::${into}, $1)`, [
      JSON.stringify(rows.flatMap(row => derive(row))),
    ]);

  const reader = await pool.connect();
  try {
    const cursor = reader.query(new Cursor(from));
    let rows = await cursor.read(BATCH_ROWS);
    while (rows.length > 0) {
      [, rows] = await Promise.all([insert(rows), cursor.read(BATCH_ROWS)]);
    }
  } finally {
    // After a failure the cursor is still open, so the connection is not fit for reuse.
    reader.release(true);
  }
}
