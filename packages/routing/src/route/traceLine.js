import { distanceM } from '@radblatt/shared/geo/distance.js';
import { passageOf } from '../costs/passage.js';
import { edgeOf, isForwardArc } from '../graph/arcs.js';
import { positionOfSpot } from '../graph/points.js';
import { smoothHeights } from './smoothHeights.js';

/**
 * Follows a route's stretches from its first spot. Returns the `geometry`, and for each stretch a
 * section: `{wayType, passage, position, startM, lengthM}`.
 */
export function traceLine({ wayTypes, edges, points }, startSpot, stretches) {
  const line = [positionOfSpot(points, startSpot)];
  const distancesM = [0];
  let walkedM = 0;

  function walkTo(spot) {
    const position = positionOfSpot(points, spot);
    walkedM += distanceM(line[line.length - 1], position);
    line.push(position);
    distancesM.push(walkedM);
  }

  const sections = stretches.map(({ arc, fromSpot, toSpot }) => {
    const wayType = wayTypes[edges.wayType[edgeOf(arc)]];
    const position = line[line.length - 1];
    const startM = walkedM;
    if (isForwardArc(arc)) {
      for (let point = Math.floor(fromSpot) + 1; point < toSpot; point++) walkTo(point);
    } else {
      for (let point = Math.ceil(fromSpot) - 1; point > toSpot; point--) walkTo(point);
    }
    walkTo(toSpot);
    const passage = passageOf(wayType, isForwardArc(arc));
    return { wayType, passage, position, startM, lengthM: walkedM - startM };
  });
  // A route that goes nowhere still has two ends.
  if (stretches.length === 0) walkTo(startSpot);

  const rawHeightsM = line.map(position => position[2]);
  smoothHeights(rawHeightsM, distancesM).forEach((heightM, index) => {
    if (heightM !== null) line[index][2] = Math.round(heightM * 10) / 10;
  });
  return { geometry: line, sections };
}
