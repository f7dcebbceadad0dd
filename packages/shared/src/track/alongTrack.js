import { distanceM, pointBetween } from '../geo/distance.js';

/** How far each point lies from the start, in metres. A gap adds nothing. */
export function distancesAlongM({ geometry, segmentStarts }) {
  const afterGap = new Set(segmentStarts);
  const distancesM = new Float64Array(geometry.length);
  for (let index = 1; index < geometry.length; index++) {
    const stepM = afterGap.has(index) ? 0 : distanceM(geometry[index - 1], geometry[index]);
    distancesM[index] = distancesM[index - 1] + stepM;
  }
  return distancesM;
}

/** The index of the point at which the step that holds `alongM` begins. */
export function stepIndexAt(distancesM, alongM) {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The point that lies `alongM` from the start. Beyond either end, it is that end. */
export function pointAlong(geometry, distancesM, alongM) {
  if (alongM <= 0) return geometry[0];
  if (alongM >= distancesM[distancesM.length - 1]) return geometry.at(-1);
  const index = stepIndexAt(distancesM, alongM);
  const share = (alongM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
  return pointBetween(geometry[index], geometry[index + 1], share);
}
