import { streamRows } from '../../database/streamRows.js';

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

  const batch = [];
  for await (const row of streamRows(pool, from, BATCH_ROWS)) {
    batch.push(row);
    if (batch.length === BATCH_ROWS) await insert(batch.splice(0));
  }
  await insert(batch);
}
