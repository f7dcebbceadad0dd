import { queryGeodata } from '../database/queryGeodata.js';

export function createImportRepository(pool) {
  return {
    /** The id of the live geodata, or null before the first import. */
    async readImportId() {
      const [row] = await queryGeodata(pool, 'SELECT id FROM geo.import');
      return row?.id ?? null;
    },
  };
}
