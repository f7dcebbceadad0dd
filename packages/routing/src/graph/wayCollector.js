import { distanceM, pointBetween } from '@radblatt/shared/geo/distance.js';
import { GrowingTable } from '../GrowingTable.js';
import { toE7 } from './points.js';

/** The id of a node that is known by its position alone. */
export const UNKNOWN_NODE = 0;

// The id of a point that is no node. NaN equals nothing, so ways never join there.
const NO_NODE = NaN;

// Longer steps get extra points, or a straight road would not see the hill that it crosses.
const MAX_STEP_M = 120;

/** Gathers ways one at a time into typed arrays, which hold a whole country where objects cannot. */
export function createWayCollector(heightAt) {
  const points = new GrowingTable({
    lonE7: Int32Array,
    latE7: Int32Array,
    heightM: Float32Array,
    nodeId: Float64Array,
  });
  const ways = new GrowingTable({
    firstPoint: Int32Array,
    lastPoint: Int32Array,
    wayType: Int32Array,
  });
  const barriers = new GrowingTable({
    lonE7: Int32Array,
    latE7: Int32Array,
    nodeId: Float64Array,
    isClosed: Uint8Array,
  });
  const wayTypeIndexes = new Map();

  function addNode(table, [lon, lat], nodeId) {
    const row = table.addRows(1);
    table.lonE7[row] = toE7(lon);
    table.latE7[row] = toE7(lat);
    table.nodeId[row] = nodeId;
    return row;
  }

  function addPoint(position, nodeId) {
    const point = addNode(points, position, nodeId);
    points.heightM[point] = heightAt(position[0], position[1]) ?? NaN;
  }

  function addPointsBetween(from, to) {
    const stepCount = Math.ceil(distanceM(from, to) / MAX_STEP_M);
    for (let step = 1; step < stepCount; step++) {
      addPoint(pointBetween(from, to, step / stepCount), NO_NODE);
    }
  }

  function indexOfWayType(wayType) {
    const key = JSON.stringify(wayType);
    if (!wayTypeIndexes.has(key)) wayTypeIndexes.set(key, wayTypeIndexes.size);
    return wayTypeIndexes.get(key);
  }

  /**
   * Adds a way that bicycles may use. Its `wayType` is `{kind, access, oneway, surface, traffic,
   * cyclewayLeft, cyclewayRight, hasSidepathForward, hasSidepathBackward, isSigned, isBridge,
   * isTunnel}`.
   */
  function addWay({ positions, nodeIds, wayType }) {
    // Where an extract lacks some of a way's nodes, nothing tells which id is whose.
    const areIdsKnown = nodeIds.length === positions.length;
    const way = ways.addRows(1);
    ways.wayType[way] = indexOfWayType(wayType);
    ways.firstPoint[way] = points.rowCount;
    positions.forEach((position, index) => {
      if (index > 0) addPointsBetween(positions[index - 1], position);
      addPoint(position, areIdsKnown ? nodeIds[index] : UNKNOWN_NODE);
    });
    ways.lastPoint[way] = points.rowCount - 1;
  }

  /** Adds a node that bicycles cannot pass (`isClosed`), or only with trouble. */
  function addBarrier({ position, nodeId, isClosed }) {
    const barrier = addNode(barriers, position, nodeId);
    barriers.isClosed[barrier] = isClosed;
  }

  /** What `buildGraph` takes. */
  function finish() {
    return {
      wayTypes: [...wayTypeIndexes.keys()].map(key => JSON.parse(key)),
      points: points.toColumns(),
      ways: ways.toColumns(),
      barriers: barriers.toColumns(),
    };
  }

  return { addWay, addBarrier, finish };
}
