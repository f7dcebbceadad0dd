import { METRES_PER_DP } from '../mercator.js';

const LAKE_IMPORTANCE = { named: 0.28, large: 0.5 };
const WATER_WIDTH_DP = { wideRiver: 6, lake: 60 };
const MIN_DRAWN_TUNNEL_DP = 8;
const STATION_REACH_DP = 12;

const metres = dp => dp * METRES_PER_DP;

const IS_IN_AREA = 'geom && ST_MakeEnvelope($1, $2, $3, $4, 3857)';
const IS_RAILWAY = `tags->>'railway' IN ('rail', 'light_rail', 'narrow_gauge')`;
const COORDINATES = `ST_AsGeoJSON(ST_Scale(geom, ${1 / METRES_PER_DP}, ${1 / METRES_PER_DP}), 2, 0)`;

const flowsInWater = (schema, widthDp) => `EXISTS (
  SELECT FROM ${schema}.map_cover AS water WHERE cover = 'water' AND ST_Covers(
    water.geom, ST_Buffer(ST_LineInterpolatePoint(lines.geom, 0.5), ${metres(widthDp / 2)}, 2)
  )
)`;

const QUERIES = {
  ways: schema => `
    SELECT kind, access, surface, traffic, network, ref,
      cycleway_left AS "cyclewayLeft", cycleway_right AS "cyclewayRight", is_link AS "isLink",
      is_bridge AS "isBridge", is_tunnel AS "isTunnel", is_rail_trail AS "isRailTrail",
      is_tunnel AND ST_Length(geom) > ${metres(MIN_DRAWN_TUNNEL_DP)} AS "isLongTunnel",
      CASE WHEN network IS NOT NULL THEN ARRAY(
        SELECT DISTINCT relation_id FROM ${schema}.route_ways WHERE way_id = ways.way_id ORDER BY 1
      ) END AS "routeIds",
      ${COORDINATES} AS geometry
    FROM ${schema}.ways
    WHERE ${IS_IN_AREA} AND (kind <> 'driveway' OR network IS NOT NULL)
    ORDER BY way_id`,
  places: schema => `
    SELECT name, ele, ${COORDINATES} AS geometry,
      CASE WHEN type = 'lake' AND importance >= ${LAKE_IMPORTANCE.large} THEN 'largeLake' ELSE type END AS type
    FROM ${schema}.places
    WHERE ${IS_IN_AREA} AND type <> 'street'
      AND (type <> 'lake' OR importance >= ${LAKE_IMPORTANCE.named})
    ORDER BY ele DESC NULLS LAST, importance DESC, id`,
  services: schema => `
    SELECT type, ${COORDINATES} AS geometry FROM ${schema}.services
    WHERE ${IS_IN_AREA} AND (type <> 'station' OR EXISTS (
      SELECT FROM ${schema}.lines
      WHERE ${IS_RAILWAY} AND ST_DWithin(lines.geom, services.geom, ${metres(STATION_REACH_DP)})
    ))
    ORDER BY name IS NULL, id`,
  junctions: schema => `
    SELECT ref, ${COORDINATES} AS geometry FROM ${schema}.junctions
    WHERE ${IS_IN_AREA} AND ref ~ '^[0-9]{1,3}$' ORDER BY node_id`,
  railways: schema => `
    SELECT coalesce(tags->>'tunnel', 'no') <> 'no' AS "isTunnel", ${COORDINATES} AS geometry
    FROM ${schema}.lines
    WHERE ${IS_IN_AREA} AND ${IS_RAILWAY} AND NOT tags ? 'service' ORDER BY osm_id`,
  rivers: schema => `
    SELECT tags->>'name' AS name, ${COORDINATES} AS geometry,
      ${flowsInWater(schema, WATER_WIDTH_DP.wideRiver)} AS "isWide"
    FROM ${schema}.lines
    WHERE ${IS_IN_AREA} AND tags->>'waterway' = 'river' AND tags ? 'name'
      AND NOT ${flowsInWater(schema, WATER_WIDTH_DP.lake)}
    ORDER BY osm_id`,
};

function withCoordinates(row) {
  if (row.geometry) {
    const { type, coordinates } = JSON.parse(row.geometry);
    row[type === 'Point' ? 'point' : 'points'] = coordinates;
  }
  return row;
}

/** The signed routes that can have a shield or a name, by their ids. */
export async function readRoutes({ pool, schema }) {
  const { rows } = await pool.query(
    `SELECT relation_id AS id, network, ref, name FROM ${schema}.routes WHERE NOT is_junction_link`,
  );
  return new Map(rows.map(route => [route.id, route]));
}

/** All that lies in a sheet's area, with coordinates in dp. */
export async function readSheet({ pool, schema }, area, routesById) {
  const corners = area.map(dp => dp * METRES_PER_DP);
  const lists = await Promise.all(
    Object.entries(QUERIES).map(async ([name, query]) => {
      const { rows } = await pool.query(query(schema), corners);
      return [name, rows.map(withCoordinates)];
    }),
  );

  const features = Object.fromEntries(lists);
  for (const way of features.ways) {
    way.routes = way.routeIds?.flatMap(id => routesById.get(id) ?? []) ?? [];
  }
  return features;
}
