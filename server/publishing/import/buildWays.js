import { barrierAccess } from '../ways/access.js';
import { describeWay } from '../ways/describeWay.js';
import { deriveRows } from './deriveRows.js';

function toMeaningRows({ way_id, tags }) {
  const way = describeWay(tags);
  if (!way) return [];
  return [
    {
      way_id,
      kind: way.kind,
      access: way.access,
      oneway: way.oneway,
      surface: way.surface,
      traffic: way.traffic,
      cycleway_left: way.cyclewayLeft,
      cycleway_right: way.cyclewayRight,
      has_sidepath_forward: way.hasSidepathForward,
      has_sidepath_backward: way.hasSidepathBackward,
      is_link: way.isLink,
      is_bridge: way.isBridge,
      is_tunnel: way.isTunnel,
      is_rail_trail: way.isRailTrail,
    },
  ];
}

/** Builds `ways`: each usable way with what it means and the highest signed route on it. */
export async function buildWays({ pool, schema }) {
  await pool.query(`
    CREATE UNLOGGED TABLE ${schema}.way_meanings (
      way_id bigint, kind text, access text, oneway smallint, surface text, traffic text,
      cycleway_left text, cycleway_right text,
      has_sidepath_forward boolean, has_sidepath_backward boolean,
      is_link boolean, is_bridge boolean, is_tunnel boolean, is_rail_trail boolean
    )`);
  await deriveRows(pool, {
    from: `SELECT way_id, tags FROM ${schema}.raw_ways`,
    into: `${schema}.way_meanings`,
    derive: toMeaningRows,
  });
  await pool.query(`
    ANALYZE ${schema}.way_meanings;

    CREATE TABLE ${schema}.ways AS
    WITH signed AS (
      SELECT DISTINCT ON (way_id) way_id, network
      FROM ${schema}.route_ways JOIN ${schema}.routes USING (relation_id)
      ORDER BY way_id, array_position(ARRAY['national', 'regional', 'local'], network)
    )
    SELECT way_meanings.*, network, tags->>'name' AS name, tags->>'ref' AS ref, tags, node_ids, geom
    FROM ${schema}.raw_ways
    JOIN ${schema}.way_meanings USING (way_id)
    LEFT JOIN signed USING (way_id)
    ORDER BY geom;

    DROP TABLE ${schema}.raw_ways, ${schema}.way_meanings;
    ALTER TABLE ${schema}.ways ADD PRIMARY KEY (way_id);
    CREATE INDEX ON ${schema}.ways USING gist (geom);
    ANALYZE ${schema}.ways`);
}

/** Builds `barriers`: gates, stiles and the like, with how a bicycle gets past them. */
export async function buildBarriers({ pool, schema }) {
  await pool.query(`
    CREATE TABLE ${schema}.barriers (
      node_id bigint PRIMARY KEY, tags jsonb, access text, geom geometry(Point, 3857)
    )`);
  await deriveRows(pool, {
    from: `SELECT osm_id AS node_id, tags, geom FROM ${schema}.points WHERE tags ? 'barrier'`,
    into: `${schema}.barriers`,
    derive: barrier => [{ ...barrier, access: barrierAccess(barrier.tags) }],
  });
  await pool.query(`
    CREATE INDEX ON ${schema}.barriers USING gist (geom);
    ANALYZE ${schema}.barriers`);
}
