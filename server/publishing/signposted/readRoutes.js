// Points this close follow the terrain, whose samples lie about 90 m apart.
const MAX_STEP_MERCATOR_M = 150;
const PASSED_TOWN_MERCATOR_M = 2500;
const MAX_PASSED_TOWNS = 3;

const REGION_BOX = 'ST_Transform(ST_MakeEnvelope($1, $2, $3, $4, 4326), 3857)';

// A route's number stands in for its name. Some mappers repeat the network there, which names nothing.
const TITLE = `coalesce(name, tags->>'name:de', tags->>'name:en', nullif(ref, tags->>'network'))`;

/**
 * The routes that touch a box, as `{id, name, network, relationIds}`. A long route is often mapped
 * as several relations of one name; a local name, such as "Rundweg", is no sign of that.
 */
export async function readRoutes(pool, bbox) {
  const { rows } = await pool.query(
    `WITH RECURSIVE stages AS (
       SELECT parent.relation_id AS parent_id, parent.name AS parent_name, stage.relation_id AS stage_id
       FROM geo.routes AS parent
       CROSS JOIN jsonb_to_recordset(parent.members) AS member (type text, ref bigint)
       JOIN geo.routes AS stage ON member.type = 'r' AND stage.relation_id = member.ref
       WHERE stage.name IS NULL
     ),
     parts AS (
       SELECT relation_id AS route_id, ${TITLE} AS name, network, relation_id FROM geo.routes
       WHERE ${TITLE} IS NOT NULL AND NOT is_junction_link AND tags->>'type' IS DISTINCT FROM 'network'
         AND relation_id NOT IN (SELECT stage_id FROM stages WHERE parent_name IS NOT NULL)
       UNION
       SELECT route_id, name, network, stage_id FROM parts JOIN stages ON parent_id = relation_id
     )
     SELECT min(route_id) AS id, name, min(network) AS network,
       array_agg(DISTINCT relation_id ORDER BY relation_id) AS "relationIds"
     FROM parts
     GROUP BY name, CASE WHEN network = 'local' THEN route_id END
     HAVING bool_or(relation_id IN (
       SELECT relation_id FROM geo.route_ways JOIN geo.ways USING (way_id) WHERE geom && ${REGION_BOX}
     ))
     ORDER BY id`,
    bbox,
  );
  return rows;
}

/** The ways of a route's main course, in the order of its members, cut to the box. */
export async function readRouteWays(pool, bbox, relationIds) {
  const { rows } = await pool.query(
    `SELECT surface, traffic, is_bridge OR is_tunnel OR kind = 'ferry' AS "isSpan",
       CASE member.role WHEN 'forward' THEN 1 WHEN 'backward' THEN -1 ELSE oneway END AS direction,
       coalesce(ST_CoveredBy(geom, box), false) AS "isWhole",
       ST_AsGeoJSON(ST_Multi(ST_Transform(ST_Segmentize(ST_ClipByBox2D(geom, box), $6), 4326)), 6)::json->'coordinates' AS lines
     FROM geo.routes
     CROSS JOIN ${REGION_BOX} AS box
     CROSS JOIN ROWS FROM (jsonb_to_recordset(members) AS (type text, ref bigint, role text))
       WITH ORDINALITY AS member
     LEFT JOIN geo.ways ON way_id = member.ref AND geom && box
     WHERE relation_id = ANY($5) AND member.type = 'w'
       AND member.role !~ 'alternat|variant|excursion|approach|connection|link|shortcut'
     ORDER BY relation_id, member.ordinality`,
    [...bbox, relationIds, MAX_STEP_MERCATOR_M],
  );
  return {
    ways: rows.flatMap(way => (way.lines ?? []).map(positions => ({ ...way, positions }))),
    isSection: rows.some(way => !way.isWhole),
  };
}

/** The town or village in which a position lies: the one of the nearest street or other place. */
export async function readTownAt(pool, [lon, lat]) {
  const { rows } = await pool.query(
    `SELECT CASE WHEN type IN ('city', 'town', 'village') THEN name ELSE near END AS town
     FROM geo.places ORDER BY geom <-> ST_Transform(ST_Point($1, $2, 4326), 3857) LIMIT 1`,
    [lon, lat],
  );
  return rows[0]?.town ?? null;
}

/** The largest towns that a line passes, in its order, other than those named in `except`. */
export async function readTownsAlong(pool, positions, except) {
  const { rows } = await pool.query(
    `SELECT name FROM (
       SELECT name, ST_LineLocatePoint(ST_LineFromMultiPoint(course), geom) AS along
       FROM geo.places, ST_Transform(ST_GeomFromGeoJSON($1::text), 3857) AS course
       WHERE type IN ('city', 'town', 'village') AND name <> ALL($2) AND ST_DWithin(geom, course, $3)
       ORDER BY importance DESC, name LIMIT $4
     ) AS largest ORDER BY along, name`,
    [
      JSON.stringify({ type: 'MultiPoint', coordinates: positions }),
      except,
      PASSED_TOWN_MERCATOR_M,
      MAX_PASSED_TOWNS,
    ],
  );
  return rows.map(town => town.name);
}
