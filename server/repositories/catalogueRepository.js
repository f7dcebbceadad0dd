export function createCatalogueRepository(pool) {
  return {
    async listRegions() {
      const { rows } = await pool.query(`
        SELECT id, name, country, bbox, bytes AS "packageBytes", regions.version,
          free_offer AS "freeOffer", product_id AS "productId",
          to_char(data_date, 'YYYY-MM-DD') AS "dataDate", centre, drawn_bbox AS "drawnBbox",
          tours_sha256 AS "toursHash"
        FROM regions
        JOIN packages ON (region_id, packages.version) = (id, regions.version)
        ORDER BY id`);
      return rows;
    },

    async listCountries() {
      const { rows } = await pool.query('SELECT DISTINCT country FROM regions ORDER BY country');
      return rows.map(row => row.country);
    },

    /** The JSON text of each of a region's tours. */
    async listTourTexts(regionId) {
      const { rows } = await pool.query(
        'SELECT tour::text FROM tours WHERE region_id = $1 ORDER BY id',
        [regionId],
      );
      return rows.map(row => row.tour);
    },

    /** A published package with the terms on which its region is offered today, or null. */
    async findPackage({ regionId, version }) {
      const { rows } = await pool.query(
        `SELECT sha256, bytes AS "packageBytes", format_version AS "formatVersion", parts,
           free_offer AS "freeOffer", product_id AS "productId"
         FROM packages JOIN regions ON id = region_id
         WHERE region_id = $1 AND packages.version = $2`,
        [regionId, version],
      );
      return rows[0] ?? null;
    },
  };
}
