import { queryGeodata } from '../../database/queryGeodata.js';

/** The live import's `{id, dataDate, terrainSource, bbox}`, or null before the first one. */
export async function readImport(pool) {
  const [geoImport] = await queryGeodata(
    pool,
    `SELECT id, data_date::text AS "dataDate", terrain_source AS "terrainSource",
       ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)] AS bbox
     FROM geo.import, ST_Transform(ST_Envelope(coverage), 4326) AS box`,
  );
  return geoImport ?? null;
}
