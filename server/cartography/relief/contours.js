import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';
import { findRuns } from '../lines/findRuns.js';

const INTERVAL_M = 20;
export const INDEX_INTERVAL_M = 100;

// Smaller rings are mostly woods and roofs, which the terrain's heights include.
const MIN_RING_POINTS = 20;

// Where lines would run closer than about 3.5 dp, only the index lines go on, as on a printed map.
const MAX_RISE_PER_CELL_M = 23;
const MIN_STRETCH_POINTS = 8;

function stretchesOf(ring, isIndex, { side, riseAt }) {
  // d3 closes each line along the edge of the grid.
  const isInside = cell => cell.every(index => index > 1 && index < side - 1);
  const hasRoom = cell => isIndex || Math.hypot(...riseAt(...cell)) < MAX_RISE_PER_CELL_M;
  const isDrawn = ring.map(cell => isInside(cell) && hasRoom(cell));
  return findRuns(isDrawn, { minLength: MIN_STRETCH_POINTS }).map(run => ring.slice(...run));
}

/** The contour lines above sea level in a height grid, each `{heightM, isIndex, points}`. */
export function traceContours(grid, intervalM = INTERVAL_M) {
  const [lowestM, highestM] = extent(grid.heights);
  const firstM = Math.max(1, Math.ceil(lowestM / intervalM)) * intervalM;
  const tracer = contours().size([grid.side, grid.side]);

  return range(firstM, highestM, intervalM).flatMap(heightM => {
    const isIndex = heightM % INDEX_INTERVAL_M === 0;
    // Heights are whole metres. On a plain at exactly this one, rounding errors would draw a maze.
    const rings = tracer.contour(grid.heights, heightM + 0.01).coordinates.flat();
    return rings
      .filter(ring => ring.length >= MIN_RING_POINTS)
      .flatMap(ring => stretchesOf(ring, isIndex, grid))
      .map(cells => ({ heightM, isIndex, points: cells.map(cell => grid.pointAt(...cell)) }));
  });
}
