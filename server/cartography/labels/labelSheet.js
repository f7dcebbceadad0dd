import { createInkMeter } from '../lines/inkMeter.js';
import { boxHolds } from '../mercator.js';
import { NETWORK_RANKS } from '../network/rankEdges.js';

import { contourWishes, riverWishes } from './lineWishes.js';
import { nameWish, peakWish } from './nameWishes.js';
import { placeLabels } from './placeLabels.js';
import { junctionWish, routeNameWishes, shieldWishes } from './routeWishes.js';
import { serviceWishes } from './serviceWishes.js';
import { climbWishes, ferryWishes, roadNumberWishes, stepsWishes } from './wayWishes.js';

const INK_BY_RANK = { quiet: 2, busy: 2, gravel: 1, closed: 1 };
const BAND_INK = 4;
const INK_CELL_DP = 2;

/** The lines that labels should keep off, weighted by how much a rider would miss them. */
function measureInk({ area, network }) {
  const ink = createInkMeter(area, INK_CELL_DP);
  for (const { points, rank } of network.lines) {
    if (rank in INK_BY_RANK) ink.add(points, INK_BY_RANK[rank]);
  }
  for (const { points } of network.bands) ink.add(points, BAND_INK);
  return ink;
}

/** Everything that could be written or marked on a sheet. Where room is short, the first wins. */
function listWishes({ area, network, places, services, junctions, rivers }, terrain) {
  const { edges, ofRank } = network;
  const ofType = (...types) => places.filter(place => types.includes(place.type));

  return [
    junctions.map(junctionWish),
    serviceWishes(services, ['station']),
    ofType('city', 'town', 'village', 'largeLake').map(nameWish),
    ferryWishes(ofRank('ferry')),
    stepsWishes(edges, ofRank(...NETWORK_RANKS)),
    serviceWishes(services, ['campsite']),
    climbWishes(ofRank('quiet', 'busy'), terrain, 20),
    shieldWishes(edges),
    serviceWishes(services, ['repair', 'castle', 'bathing', 'water', 'shop', 'food', 'lodging']),
    riverWishes(rivers),
    ofType('suburb', 'lake').map(nameWish),
    routeNameWishes(edges),
    ofType('peak').map(peakWish),
    climbWishes(ofRank('gravel'), terrain, 55),
    serviceWishes(services, ['viewpoint', 'shelter']),
    ofType('hamlet').map(nameWish),
    roadNumberWishes(edges),
    contourWishes(terrain, area),
  ].flat();
}

/**
 * Places the labels of a sheet, around the `settled` ones of the sheets north and west of it. Those
 * of later sheets are placed on trial, so that a hamlet here cannot take the room of a town there.
 */
export function labelSheet(sheet, { terrain, settled }) {
  const { box, area } = sheet;
  const [left, bottom, , top] = box;
  const isOpen = ({ anchor: [x, y] }) => y < bottom || (y < top && x >= left);
  const isNear = ({ anchor }) => boxHolds(area, anchor);

  const wishes = listWishes(sheet, terrain).filter(wish => isNear(wish) && isOpen(wish));
  return placeLabels(wishes, {
    settled: settled.filter(isNear),
    inkUnder: measureInk(sheet).under,
  }).filter(label => boxHolds(box, label.anchor));
}
