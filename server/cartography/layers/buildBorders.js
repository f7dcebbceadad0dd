// Lines are joined so that their dashes run on, but only within squares, so that each stays small.
const SQUARE_M = 20_000;

/** Builds `map_borders`, which has a border once, although the lands on both sides list it. */
export async function buildBorders({ pool, schema }) {
  await pool.query(`
    CREATE TABLE ${schema}.map_borders AS
    WITH once AS (SELECT min(admin_level) AS admin_level, geom FROM ${schema}.borders GROUP BY geom)
    SELECT admin_level, (ST_Dump(ST_LineMerge(ST_Collect(geom ORDER BY geom)))).geom FROM once
    GROUP BY admin_level, ST_SnapToGrid(ST_StartPoint(geom), ${SQUARE_M});

    CREATE INDEX ON ${schema}.map_borders USING gist (geom);
    ANALYZE ${schema}.map_borders`);
}
