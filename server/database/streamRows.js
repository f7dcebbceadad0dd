import Cursor from 'pg-cursor';

/** Yields the rows of a query that is too large to hold at once. */
export async function* streamRows(pool, sql, rowsPerBatch) {
  const client = await pool.connect();
  try {
    const cursor = client.query(new Cursor(sql));
    let rows;
    do {
      rows = await cursor.read(rowsPerBatch);
      yield* rows;
    } while (rows.length > 0);
  } finally {
    // Closing the connection also closes the cursor, however the loop has ended.
    client.release(true);
  }
}
