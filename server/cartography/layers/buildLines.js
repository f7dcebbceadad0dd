// Lines are joined so that their dashes run on, but only within squares, so that each stays small.
const SQUARE = 'ST_SnapToGrid(ST_StartPoint(geom), 20000)';
const JOINED = '(ST_Dump(ST_LineMerge(ST_Collect(geom ORDER BY geom)))).geom';

/** Builds `map_railways`, without sidings and yards, and `map_borders`, each border once. */
export async function buildLines({ pool, schema }) {
  await pool.query(`
    CREATE TABLE ${schema}.map_railways AS
    SELECT coalesce(tags->>'tunnel', 'no') <> 'no' AS is_tunnel, ${JOINED} FROM ${schema}.lines
    WHERE tags->>'railway' IN ('rail', 'light_rail', 'narrow_gauge') AND NOT tags ? 'service'
    GROUP BY is_tunnel, ${SQUARE};

    CREATE TABLE ${schema}.map_borders AS
    WITH once AS (SELECT min(admin_level) AS admin_level, geom FROM ${schema}.borders GROUP BY geom)
    SELECT admin_level, ${JOINED} FROM once GROUP BY admin_level, ${SQUARE};

    CREATE INDEX ON ${schema}.map_railways USING gist (geom);
    CREATE INDEX ON ${schema}.map_borders USING gist (geom);
    ANALYZE ${schema}.map_railways, ${schema}.map_borders`);
}
