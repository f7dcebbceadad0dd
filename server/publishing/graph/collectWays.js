import { createWayCollector } from '@radblatt/routing/graph/wayCollector.js';
import { streamRows } from '../../database/streamRows.js';

const ROWS_PER_BATCH = 2000;
const COORDINATES = `ST_AsGeoJSON(ST_Transform(geom, 4326), 7)::json`;

/** Reads every way that bicycles may use, and the barriers on them, for `buildGraph`. */
export async function collectWays({ pool, schema, terrain }) {
  const collector = createWayCollector(terrain.heightAt);

  // Geometries sort along a Hilbert curve, which puts neighbouring ways side by side in memory.
  const ways = `
    SELECT ${COORDINATES} AS line, to_json(node_ids) AS "nodeIds",
      kind, access, oneway, surface, traffic,
      cycleway_left AS "cyclewayLeft", cycleway_right AS "cyclewayRight",
      has_sidepath_forward AS "hasSidepathForward", has_sidepath_backward AS "hasSidepathBackward",
      network IS NOT NULL AS "isSigned", is_bridge AS "isBridge", is_tunnel AS "isTunnel"
    FROM ${schema}.ways WHERE access <> 'none' ORDER BY geom, way_id`;
  for await (const { line, nodeIds, ...wayType } of streamRows(pool, ways, ROWS_PER_BATCH)) {
    collector.addWay({ positions: line.coordinates, nodeIds, wayType });
  }

  const barriers = `
    SELECT ${COORDINATES} AS point, to_json(node_id) AS "nodeId", access = 'none' AS "isClosed"
    FROM ${schema}.barriers WHERE access <> 'ride'`;
  for await (const { point, nodeId, isClosed } of streamRows(pool, barriers, ROWS_PER_BATCH)) {
    collector.addBarrier({ position: point.coordinates, nodeId, isClosed });
  }

  return collector.finish();
}
