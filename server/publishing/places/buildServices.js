import { deriveRows } from '../import/deriveRows.js';
import { featureQuery, withPosition } from './featureQuery.js';
import { serviceType } from './serviceType.js';

const MAY_BE_A_SERVICE = `tags ?| ARRAY['amenity', 'shop', 'tourism', 'leisure', 'historic', 'railway', 'drinking_water']`;

function toServiceRows({ tags, lon, lat, geom }) {
  const type = serviceType(tags);
  return type ? [{ type, name: tags.name, opening_hours: tags.opening_hours, lon, lat, geom }] : [];
}

/** Builds `services`: where a rider eats, sleeps, shops and gets water or a repair. */
export async function buildServices({ pool, schema }) {
  await pool.query(`
    CREATE UNLOGGED TABLE ${schema}.found_services (
      type text, name text, opening_hours text, lon float, lat float, geom geometry(Point, 3857)
    )`);
  await deriveRows(pool, {
    from: withPosition(featureQuery(schema, MAY_BE_A_SERVICE)),
    into: `${schema}.found_services`,
    derive: toServiceRows,
  });
  await pool.query(`
    CREATE TABLE ${schema}.services AS
    SELECT row_number() OVER (ORDER BY geom, type, name)::int AS id, * FROM ${schema}.found_services;

    DROP TABLE ${schema}.found_services;
    CREATE INDEX ON ${schema}.services USING gist (geom);
    ANALYZE ${schema}.services`);
}
