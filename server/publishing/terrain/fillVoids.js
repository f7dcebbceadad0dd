import { VOID } from './terrainTile.js';

const SMOOTHING_PASSES = 40;

function findVoids(heights) {
  const voids = [];
  for (let at = heights.indexOf(VOID); at !== -1; at = heights.indexOf(VOID, at + 1)) {
    voids.push(at);
  }
  return voids;
}

function neighboursOf(cell, side) {
  const neighbours = [];
  if (cell % side > 0) neighbours.push(cell - 1);
  if (cell % side < side - 1) neighbours.push(cell + 1);
  if (cell >= side) neighbours.push(cell - side);
  if (cell < side * (side - 1)) neighbours.push(cell + side);
  return neighbours;
}

/** Replaces a tile's voids with a smooth surface stretched between their rims. */
export function fillVoids({ side, heights }) {
  const voids = findVoids(heights);
  if (voids.length === 0) return { side, heights };

  const surface = Float32Array.from(heights);
  const isKnown = cell => surface[cell] !== VOID;
  const meanAround = cell => {
    const known = neighboursOf(cell, side).filter(isKnown);
    return known.reduce((sum, neighbour) => sum + surface[neighbour], 0) / known.length;
  };

  let rim = voids.filter(cell => neighboursOf(cell, side).some(isKnown));
  while (rim.length > 0) {
    const means = rim.map(meanAround);
    for (const [index, cell] of rim.entries()) surface[cell] = means[index];
    const around = new Set(rim.flatMap(cell => neighboursOf(cell, side)));
    rim = [...around].filter(cell => !isKnown(cell));
  }

  // Growing inwards leaves a cliff where a high rim meets a low one.
  for (let pass = 0; pass < SMOOTHING_PASSES; pass += 1) {
    for (const cell of voids) surface[cell] = meanAround(cell);
  }

  const filled = heights.slice();
  for (const cell of voids) filled[cell] = Math.round(surface[cell]);
  return { side, heights: filled };
}
