import { bboxesOverlap, bboxOf } from '@radblatt/shared/geo/bbox.js';
import { openShp } from 'shapefile';
import { ContentError } from '../ContentError.js';

/** Yields the file's polygons as `{polygon, srid}`. It comes both in degrees and in Mercator. */
async function* readPolygons(waterFile) {
  try {
    const source = await openShp(waterFile);
    const srid = source.bbox.every(edge => Math.abs(edge) <= 360) ? 4326 : 3857;
    for (let next = await source.read(); !next.done; next = await source.read()) {
      if (next.value) yield { polygon: next.value, srid };
    }
  } catch (error) {
    throw new ContentError(`${waterFile} cannot be read as a shapefile: ${error.message}`);
  }
}

async function toMercator(pool, bbox) {
  const { rows } = await pool.query(
    `SELECT ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)] AS bbox
     FROM ST_Transform(ST_MakeEnvelope($1, $2, $3, $4, 4326), 3857) AS box`,
    bbox,
  );
  return rows[0].bbox;
}

/** Builds `sea` from the water polygons that reach into `bbox`. It is empty without a file. */
export async function buildSea({ pool, schema, waterFile, bbox }) {
  await pool.query(`
    CREATE TABLE ${schema}.sea (geom geometry(Polygon, 3857));
    CREATE INDEX ON ${schema}.sea USING gist (geom)`);
  if (!waterFile) return;

  const bboxBySrid = { 4326: bbox, 3857: await toMercator(pool, bbox) };
  for await (const { polygon, srid } of readPolygons(waterFile)) {
    const corners = polygon.coordinates.flat(polygon.type === 'MultiPolygon' ? 2 : 1);
    if (!bboxesOverlap(bboxOf(corners), bboxBySrid[srid])) continue;
    await pool.query(
      `INSERT INTO ${schema}.sea
       SELECT (ST_Dump(ST_Subdivide(ST_CollectionExtract(ST_MakeValid(water), 3)))).geom
       FROM ST_Transform(ST_SetSRID(ST_GeomFromGeoJSON($1::text), $2), 3857) AS water`,
      [JSON.stringify(polygon), srid],
    );
  }
  await pool.query(`ANALYZE ${schema}.sea`);
}
