import { resample } from '../lines/measure.js';

const CELL_DP = 2;

/** A function from a box within `area` to how much of `lines` it would hide, in cells of 2 dp. */
export function createInkMeter([left, bottom, right, top], lines) {
  const columns = Math.ceil((right - left) / CELL_DP);
  const rows = Math.ceil((top - bottom) / CELL_DP);
  const cellOf = (offset, count) => Math.min(Math.max(Math.floor(offset / CELL_DP), 0), count - 1);
  const columnOf = x => cellOf(x - left, columns);
  const rowOf = y => cellOf(y - bottom, rows);

  const ink = new Uint8Array(columns * rows);
  for (const { points, weight } of lines) {
    for (const [x, y] of resample(points, CELL_DP)) {
      const cell = rowOf(y) * columns + columnOf(x);
      ink[cell] = Math.max(ink[cell], weight);
    }
  }

  return box => {
    const [firstColumn, lastColumn, lastRow] = [columnOf(box[0]), columnOf(box[2]), rowOf(box[3])];
    let hidden = 0;
    for (let row = rowOf(box[1]); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        hidden += ink[row * columns + column];
      }
    }
    return hidden;
  };
}
