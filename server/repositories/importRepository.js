const UNDEFINED_TABLE = '42P01';

export function createImportRepository(pool) {
  return {
    /** The id of the live geodata, or null before the first import. */
    async readImportId() {
      try {
        const { rows } = await pool.query('SELECT id FROM geo.import');
        return rows[0].id;
      } catch (error) {
        if (error.code === UNDEFINED_TABLE) return null;
        throw error;
      }
    },
  };
}
