import { iso1A2Code } from '@rapideditor/country-coder';
import { deriveRows } from '../import/deriveRows.js';
import { createTownFinder } from './createTownFinder.js';
import { describePlace } from './describePlace.js';
import { featureQuery, withPosition } from './featureQuery.js';

// A street is many ways, and a campsite is often both a node and an area. Namesakes this close
// (about a kilometre on the ground) are one place.
const SAME_PLACE_MERCATOR_M = 1500;

const streetQuery = schema => `
  SELECT jsonb_build_object('highway', kind, 'name', name), ST_Length(geom), ST_LineInterpolatePoint(geom, 0.5)
  FROM ${schema}.ways WHERE name IS NOT NULL AND kind NOT IN ('motorway', 'ferry')`;

async function readSettlements({ pool, schema }) {
  const isSettlement = `tags ? 'name' AND tags->>'place' IN ('city', 'town', 'village')`;
  const { rows } = await pool.query(withPosition(featureQuery(schema, isSettlement)));
  return rows.map(({ tags, lon, lat }) => ({ ...describePlace(tags), lon, lat }));
}

function toPlaceRows({ tags, ...feature }, findTown) {
  const described = describePlace(tags, feature.size);
  if (!described) return [];
  const { foldedNames, ...place } = { ...described, ...feature };
  const country = iso1A2Code([place.lon, place.lat]);
  return [{ ...place, country, folded_names: foldedNames, near: findTown(place)?.name }];
}

/** Builds `places`: everything that search finds, each once and with a nearby town. */
export async function buildPlaces({ pool, schema }) {
  const findTown = createTownFinder(await readSettlements({ pool, schema }));
  await pool.query(`
    CREATE UNLOGGED TABLE ${schema}.found_places (
      name text, folded_names text[], type text, importance float, population int, ele int,
      near text, size float, lon float, lat float, geom geometry(Point, 3857), country text
    )`);
  await deriveRows(pool, {
    from: withPosition(`${featureQuery(schema, `tags ? 'name'`)} UNION ALL ${streetQuery(schema)}`),
    into: `${schema}.found_places`,
    derive: feature => toPlaceRows(feature, findTown),
  });
  await pool.query(`
    CREATE TABLE ${schema}.places AS
    WITH grouped AS (
      SELECT *, ST_ClusterDBSCAN(geom, ${SAME_PLACE_MERCATOR_M}, 1) OVER (PARTITION BY folded_names[1], type, near) AS namesake
      FROM ${schema}.found_places
    ),
    merged AS (
      -- A node marks the centre better than an area does, and the longest way stands for a street.
      SELECT DISTINCT ON (folded_names[1], type, near, namesake) * FROM grouped
      ORDER BY folded_names[1], type, near, namesake, importance DESC, size = 0 DESC, size DESC, lon, lat, name
    )
    SELECT row_number() OVER (ORDER BY geom, type, name)::int AS id,
      name, folded_names, type, importance, population, ele, near, country, lon, lat, geom
    FROM merged;

    DROP TABLE ${schema}.found_places;
    ALTER TABLE ${schema}.places ADD PRIMARY KEY (id);
    CREATE INDEX ON ${schema}.places USING gist (geom);
    ANALYZE ${schema}.places`);
}
