import { growBox, METRES_PER_DP, TILE_DP } from '../mercator.js';
import { MAX_DEAD_END_DP } from '../network/deadEnds.js';

/** About 26 km. The map is worked out a sheet at a time, so memory does not grow with the data. */
const SHEET_DP = 8 * TILE_DP;

// With this much of its neighbours in view, a sheet comes to the same result at their border.
const MARGIN_DP = MAX_DEAD_END_DP;

const MIN_LAKE_IMPORTANCE = 0.28;
const MIN_DRAWN_TUNNEL_DP = 8;
const WIDE_RIVER_DP = 6;

const IS_IN_AREA = 'geom && ST_MakeEnvelope($1, $2, $3, $4, 3857)';
const COORDINATES = `ST_AsGeoJSON(ST_Scale(geom, ${1 / METRES_PER_DP}, ${1 / METRES_PER_DP}), 2, 0)`;

const QUERIES = {
  ways: schema => `
    SELECT kind, access, surface, traffic, network, ref,
      cycleway_left AS "cyclewayLeft", cycleway_right AS "cyclewayRight", is_link AS "isLink",
      is_bridge AS "isBridge", is_tunnel AS "isTunnel", is_rail_trail AS "isRailTrail",
      is_tunnel AND ST_Length(geom) > ${MIN_DRAWN_TUNNEL_DP * METRES_PER_DP} AS "isLongTunnel",
      CASE WHEN network IS NOT NULL THEN ARRAY(
        SELECT DISTINCT relation_id FROM ${schema}.route_ways WHERE way_id = ways.way_id ORDER BY 1
      ) END AS "routeIds",
      ${COORDINATES} AS geometry
    FROM ${schema}.ways
    WHERE ${IS_IN_AREA} AND (kind <> 'driveway' OR network IS NOT NULL)
    ORDER BY way_id`,
  routes: schema => `
    SELECT relation_id AS id, network, ref, name FROM ${schema}.routes
    WHERE NOT is_junction_link AND relation_id IN (
      SELECT relation_id FROM ${schema}.route_ways JOIN ${schema}.ways USING (way_id)
      WHERE ${IS_IN_AREA} AND network IS NOT NULL
    )`,
  places: schema => `
    SELECT type, name, ele, ${COORDINATES} AS geometry FROM ${schema}.places
    WHERE ${IS_IN_AREA} AND type <> 'street' AND (type <> 'lake' OR importance >= ${MIN_LAKE_IMPORTANCE})
    ORDER BY ele DESC NULLS LAST, importance DESC, id`,
  services: schema => `
    SELECT type, ${COORDINATES} AS geometry FROM ${schema}.services
    WHERE ${IS_IN_AREA} ORDER BY name IS NULL, id`,
  junctions: schema => `
    SELECT ref, ${COORDINATES} AS geometry FROM ${schema}.junctions
    WHERE ${IS_IN_AREA} AND ref ~ '^[0-9]{1,3}$' ORDER BY node_id`,
  railways: schema => `
    SELECT coalesce(tags->>'tunnel', 'no') <> 'no' AS "isTunnel", ${COORDINATES} AS geometry
    FROM ${schema}.lines
    WHERE ${IS_IN_AREA} AND tags->>'railway' IN ('rail', 'light_rail', 'narrow_gauge')
      AND NOT tags ? 'service'
    ORDER BY osm_id`,
  rivers: schema => `
    SELECT tags->>'name' AS name, ${COORDINATES} AS geometry, EXISTS (
      SELECT FROM ${schema}.map_cover WHERE cover = 'water' AND ST_Covers(
        map_cover.geom, ST_Buffer(ST_LineInterpolatePoint(lines.geom, 0.5), ${(WIDE_RIVER_DP / 2) * METRES_PER_DP}, 2)
      )
    ) AS "isWide"
    FROM ${schema}.lines
    WHERE ${IS_IN_AREA} AND tags->>'waterway' = 'river' AND tags ? 'name' ORDER BY osm_id`,
};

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

function withCoordinates(row) {
  if (row.geometry) {
    const { type, coordinates } = JSON.parse(row.geometry);
    row[type === 'Point' ? 'point' : 'points'] = coordinates;
  }
  return row;
}

/** A sheet with all that lies in its area, in dp. */
export async function readSheet({ pool, schema }, sheet) {
  const corners = sheet.area.map(dp => dp * METRES_PER_DP);
  const lists = await Promise.all(
    Object.entries(QUERIES).map(async ([name, query]) => {
      const { rows } = await pool.query(query(schema), corners);
      return [name, rows.map(withCoordinates)];
    }),
  );

  const { routes, ...features } = Object.fromEntries(lists);
  const routesById = new Map(routes.map(route => [route.id, route]));
  for (const way of features.ways) {
    way.routes = way.routeIds?.flatMap(id => routesById.get(id) ?? []) ?? [];
  }
  return { ...sheet, ...features };
}
