/** The live import's `{id, dataDate, terrainSource, bbox}`, or null before the first one. */
export async function readImport(pool) {
  const found = await pool.query(`SELECT to_regclass('geo.import') IS NOT NULL AS "isImported"`);
  if (!found.rows[0].isImported) return null;

  const { rows } = await pool.query(`
    SELECT id, data_date::text AS "dataDate", terrain_source AS "terrainSource",
      ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)] AS bbox
    FROM geo.import, ST_Transform(ST_Envelope(coverage), 4326) AS box`);
  return rows[0];
}
