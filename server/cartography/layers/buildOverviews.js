import { metresPerDp } from '../mercator.js';

/** An overview's tables end in its `maxZoom`, and serve the zooms up to that. */
export const OVERVIEWS = [
  { maxZoom: 8, minAreaM2: 1_000_000, roads: ['motorway', 'trunk', 'primary'] },
  {
    maxZoom: 11,
    minAreaM2: 20_000,
    roads: ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'],
  },
];

function overviewSql(schema, { maxZoom, minAreaM2, roads }) {
  const toleranceM = metresPerDp(maxZoom) / 2;
  const squareM = metresPerDp(maxZoom) * 512;
  const queries = {
    cover: `
      SELECT osm_id, cover, area_m2, ST_Simplify(geom, ${toleranceM}, true) AS geom
      FROM ${schema}.map_cover WHERE area_m2 >= ${minAreaM2}`,
    sea: `SELECT ST_Simplify(geom, ${toleranceM / 2}, true) AS geom FROM ${schema}.sea`,
    lines: `
      SELECT kind,
        ST_Simplify((ST_Dump(ST_LineMerge(ST_Collect(geom)))).geom, ${toleranceM}, true) AS geom
      FROM (
        SELECT kind, geom FROM ${schema}.ways WHERE kind IN ('${roads.join("', '")}') AND NOT is_link
        UNION ALL SELECT 'river', geom FROM ${schema}.lines WHERE tags->>'waterway' = 'river'
        UNION ALL SELECT 'railway', geom FROM ${schema}.map_railways
      ) AS lines
      GROUP BY kind, ST_SnapToGrid(ST_StartPoint(geom), ${squareM})`,
  };
  return Object.entries(queries).map(([name, query]) => [`map_${name}_${maxZoom}`, query]);
}

/** Builds the simplified tables from which the open map draws its low zooms. */
export async function buildOverviews({ pool, schema }) {
  const settlements = `
    SELECT id, name, type, importance, geom FROM ${schema}.places
    WHERE type IN ('city', 'town', 'village')`;
  const tables = [
    ['map_settlements', settlements],
    ...OVERVIEWS.flatMap(overview => overviewSql(schema, overview)),
  ];
  for (const [table, query] of tables) {
    await pool.query(`
      CREATE TABLE ${schema}.${table} AS ${query};
      CREATE INDEX ON ${schema}.${table} USING gist (geom);
      ANALYZE ${schema}.${table}`);
  }
}
