// Small networks for tests, drawn in metres east and north of one origin.
import {
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  offsetPosition,
} from '@radblatt/shared/geo/distance.js';
import { createRouter } from '../src/createRouter.js';
import { buildGraph } from '../src/graph/buildGraph.js';
import { createWayCollector } from '../src/graph/wayCollector.js';

const ORIGIN = [10.3, 47.7];
const FIRST_NODE_ID = 2 ** 33;

const QUIET_LANE = {
  kind: 'unclassified',
  access: 'ride',
  oneway: 0,
  surface: 'paved',
  traffic: 'light',
  cyclewayLeft: null,
  cyclewayRight: null,
  hasSidepathForward: false,
  hasSidepathBackward: false,
  isSigned: false,
  isBridge: false,
  isTunnel: false,
};

export const toPosition = ([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM);

/** A position in whole metres from the origin. */
export function toMetres([lon, lat]) {
  const eastM = (lon - ORIGIN[0]) * metresPerDegreeLon(ORIGIN[1]);
  const northM = (lat - ORIGIN[1]) * METRES_PER_DEGREE;
  return [eastM, northM].map(metres => Math.round(metres) || 0);
}

const parseCorner = text => text.split(',').map(Number);

/** A way through corners such as '0,0 1000,0': a quiet paved lane, but for the given facts. */
export function way(corners, { nodeIds, ...facts } = {}) {
  return { corners: corners.split(' '), nodeIds, wayType: { ...QUIET_LANE, ...facts } };
}

/** Equal corners are one node, unless a way names its own `nodeIds`. */
export function sketchGraph(ways, { heightAt = () => 500, barriers = [] } = {}) {
  const corners = [...new Set(ways.flatMap(sketched => sketched.corners))];
  const nodeIdOf = corner => FIRST_NODE_ID + corners.indexOf(corner);
  const positionOf = corner => toPosition(parseCorner(corner));

  const collector = createWayCollector((lon, lat) => heightAt(...toMetres([lon, lat])));
  for (const { corners, nodeIds = corners.map(nodeIdOf), wayType } of ways) {
    collector.addWay({ positions: corners.map(positionOf), nodeIds, wayType });
  }
  for (const { corner, isClosed } of barriers) {
    collector.addBarrier({ position: positionOf(corner), nodeId: nodeIdOf(corner), isClosed });
  }
  return buildGraph(collector.finish());
}

/** The route over a sketch, by default from the origin to 1 km east of it. */
export function routeOver(ways, { from = [0, 0], to = [1000, 0], ...landscape } = {}) {
  return createRouter(sketchGraph(ways, landscape)).findRoute(toPosition(from), toPosition(to));
}
