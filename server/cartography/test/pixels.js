import { channelsOf } from '../paper.js';

/** The [red, green, blue] at a pixel of a square RGBA picture. */
export function colourAt(pixels, [x, y]) {
  const offset = (Math.floor(y) * Math.sqrt(pixels.length / 4) + Math.floor(x)) * 4;
  return [...pixels.subarray(offset, offset + 3)];
}

/** The largest difference in any channel between two pictures, or two colours. */
export function largestDifference(one, other) {
  return one.reduce((largest, value, at) => Math.max(largest, Math.abs(value - other[at])), 0);
}

export const looksLike = (channels, colour) => largestDifference(channels, channelsOf(colour)) < 12;
