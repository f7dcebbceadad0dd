import { blur2 } from 'd3-array';
import { growBox, positionAt } from '../mercator.js';

/** About 50 m on the ground, so a little finer than the terrain's own samples. */
export const CELL_DP = 4;

const BLUR_CELLS = 1;

// Wide enough that neither the blur nor the smallest ring drawn feels the grid's edge within the box.
export const MARGIN_CELLS = 16;

/**
 * The smoothed heights under a square box and its margin, in rows from the north. Cells lie on one
 * grid for the whole map, so neighbouring boxes agree. Land without terrain counts as sea level.
 */
export function readHeightGrid(terrain, box) {
  const [left, , right, top] = growBox(box, MARGIN_CELLS * CELL_DP);
  const side = (right - left) / CELL_DP;
  const pointAt = (column, row) => [left + column * CELL_DP, top - row * CELL_DP];
  const diagonal = Array.from({ length: side }, (_, at) => positionAt(pointAt(at + 0.5, at + 0.5)));

  const heights = new Float64Array(side * side);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      heights[row * side + column] = terrain.heightAt(diagonal[column][0], diagonal[row][1]) ?? 0;
    }
  }
  blur2({ data: heights, width: side }, BLUR_CELLS);

  /** By how many metres the ground rises across a cell, as [eastwards, northwards]. */
  function riseAt(column, row) {
    const inner = index => Math.min(Math.max(Math.floor(index), 1), side - 2);
    const at = inner(row) * side + inner(column);
    return [(heights[at + 1] - heights[at - 1]) / 2, (heights[at - side] - heights[at + side]) / 2];
  }

  return { side, heights, pointAt, riseAt };
}
