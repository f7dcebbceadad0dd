import { nearestOnStep } from '../geo/distance.js';

/** How far a position lies from the nearest place on any of the lines. */
export function distanceToLinesM(position, lines) {
  let nearestM = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      nearestM = Math.min(nearestM, nearestOnStep(position, line[index - 1], line[index]).offM);
    }
  }
  return nearestM;
}
