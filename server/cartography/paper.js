import { palette } from './palette.js';

/** The [red, green, blue] of a colour in the palette. */
export const channelsOf = colour => [...Buffer.from(colour.slice(1), 'hex')];

/** The RGBA pixels of blank paper. */
export function blankPaper(widthPx, heightPx) {
  return Buffer.alloc(widthPx * heightPx * 4, Buffer.from([...channelsOf(palette.paper), 255]));
}
