import { growBox, METRES_PER_DP, TILE_DP } from '../mercator.js';
import { MAX_DEAD_END_DP } from '../network/rankEdges.js';

// About 26 km. The map is worked out a sheet at a time, so memory does not grow with the data.
const SHEET_DP = 8 * TILE_DP;

// A sheet sees far enough into its neighbours to tell where the ways across its border lead.
const MARGIN_DP = MAX_DEAD_END_DP;

/**
 * The sheets that hold any way or place, row by row from the north-west. Each has its `box`, and
 * the `area` around it that is taken into account.
 */
export async function listSheets({ pool, schema }) {
  const sheetOf = edge => `floor(${edge}(geom) / ${SHEET_DP * METRES_PER_DP})::int`;
  const { rows } = await pool.query(`
    WITH spans AS (
      SELECT DISTINCT ${['ST_XMin', 'ST_XMax', 'ST_YMin', 'ST_YMax'].map(sheetOf)}
      FROM (SELECT geom FROM ${schema}.ways UNION ALL SELECT geom FROM ${schema}.places) AS features
    )
    SELECT DISTINCT x, y
    FROM spans AS span(west, east, south, north),
      generate_series(west, east) AS x, generate_series(south, north) AS y
    ORDER BY y DESC, x`);
  return rows.map(({ x, y }) => {
    const box = [x, y, x + 1, y + 1].map(sheets => sheets * SHEET_DP);
    return { box, area: growBox(box, MARGIN_DP) };
  });
}
