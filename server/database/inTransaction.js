/** Runs `work(client)` in one transaction. */
export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works even if the connection is what failed.
    client.release(error);
    throw error;
  }
}
