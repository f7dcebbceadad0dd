export function createHealthRepository(pool) {
  return {
    /** Rejects if the database does not answer. */
    async ping() {
      await pool.query('SELECT');
    },
  };
}
