import { resample } from './measure.js';

/** Keeps track of where lines run within `area`, on a grid of square cells. */
export function createInkMeter([left, bottom, right, top], cellDp) {
  const columns = Math.ceil((right - left) / cellDp);
  const rows = Math.ceil((top - bottom) / cellDp);
  const cellOf = (offset, count) => Math.min(Math.max(Math.floor(offset / cellDp), 0), count - 1);
  const columnOf = x => cellOf(x - left, columns);
  const rowOf = y => cellOf(y - bottom, rows);
  const weights = new Uint8Array(columns * rows);

  return {
    add(points, weight = 1) {
      for (const point of resample(points, cellDp)) {
        const cell = rowOf(point[1]) * columns + columnOf(point[0]);
        weights[cell] = Math.max(weights[cell], weight);
      }
    },

    /** The sum, over the cells under a box, of the weight of the heaviest line in each. */
    under(box) {
      const firstColumn = columnOf(box[0]);
      const lastColumn = columnOf(box[2]);
      const lastRow = rowOf(box[3]);
      let ink = 0;
      for (let row = rowOf(box[1]); row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          ink += weights[row * columns + column];
        }
      }
      return ink;
    },
  };
}
