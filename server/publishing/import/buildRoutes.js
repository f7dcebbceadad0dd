import { describeRoute } from '../signposted/describeRoute.js';
import { deriveRows } from './deriveRows.js';

function toRouteRows(relation) {
  const route = describeRoute(relation.tags);
  // osm2pgsql writes an empty list of members as an empty object.
  if (!route || !Array.isArray(relation.members)) return [];
  const { name, ref } = relation.tags;
  return [
    { ...relation, name, ref, network: route.network, is_junction_link: route.isJunctionLink },
  ];
}

/** Builds the signposted network: `routes`, `route_ways` and the numbered `junctions`. */
export async function buildRoutes({ pool, schema }) {
  await pool.query(`
    CREATE TABLE ${schema}.routes (
      relation_id bigint PRIMARY KEY, tags jsonb, name text, ref text, network text,
      is_junction_link boolean, members jsonb
    )`);
  await deriveRows(pool, {
    from: `SELECT relation_id, tags, members FROM ${schema}.raw_routes`,
    into: `${schema}.routes`,
    derive: toRouteRows,
  });
  await pool.query(`
    DROP TABLE ${schema}.raw_routes;

    CREATE TABLE ${schema}.route_ways AS
    SELECT DISTINCT relation_id, member.ref AS way_id
    FROM ${schema}.routes, jsonb_to_recordset(members) AS member (type text, ref bigint)
    WHERE member.type = 'w';
    CREATE INDEX ON ${schema}.route_ways (relation_id);
    CREATE INDEX ON ${schema}.route_ways (way_id);

    CREATE TABLE ${schema}.junctions AS
    SELECT osm_id AS node_id, coalesce(tags->>'rcn_ref', tags->>'lcn_ref') AS ref, geom
    FROM ${schema}.points
    WHERE tags ?| ARRAY['rcn_ref', 'lcn_ref'];
    CREATE INDEX ON ${schema}.junctions USING gist (geom);

    ANALYZE ${schema}.routes, ${schema}.route_ways, ${schema}.junctions`);
}
