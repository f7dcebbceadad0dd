/** A picture is the raw RGBA pixels of a square. */

import { TILE_SIZE_PX } from '@radblatt/shared/limits.js';
import sharp from 'sharp';

const CHANNELS = 4;
const TILE_ROW_BYTES = TILE_SIZE_PX * CHANNELS;

const sideOf = picture => Math.sqrt(picture.length / CHANNELS);

function open(picture) {
  const side = sideOf(picture);
  return sharp(picture, { raw: { width: side, height: side, channels: CHANNELS } });
}

/** Where each row of the tile in this column and row begins, in a picture of several tiles. */
function rowOffsets(picture, column, row) {
  const rowBytes = sideOf(picture) * CHANNELS;
  const first = row * TILE_SIZE_PX * rowBytes + column * TILE_ROW_BYTES;
  return Array.from({ length: TILE_SIZE_PX }, (_, line) => first + line * rowBytes);
}

export function cutTile(block, column, row) {
  return Buffer.concat(
    rowOffsets(block, column, row).map(offset => block.subarray(offset, offset + TILE_ROW_BYTES)),
  );
}

/** One tile from the four under it, each `{column, row, picture}`. A missing one is transparent. */
export function shrinkTiles(quarters) {
  const joined = Buffer.alloc(4 * TILE_SIZE_PX * TILE_ROW_BYTES);
  for (const { column, row, picture } of quarters) {
    rowOffsets(joined, column, row).forEach((offset, line) => {
      picture.copy(joined, offset, line * TILE_ROW_BYTES, (line + 1) * TILE_ROW_BYTES);
    });
  }
  return open(joined).resize(TILE_SIZE_PX).raw().toBuffer();
}

// The edge is hard and errs outwards, so that two regions that only touch leave no line between.
function maskOf(outline) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
      <path d="${outline}" fill-rule="evenodd" stroke="black" shape-rendering="crispEdges"/>
    </svg>`,
  );
}

/** A tile as a palette PNG, transparent outside `outline`, an SVG path, unless that is null. */
export function encodeTile(picture, outline) {
  const image = open(picture);
  if (outline !== null) image.composite([{ input: maskOf(outline), blend: 'dest-in' }]);
  return image.png({ palette: true, dither: 0, effort: 3 }).toBuffer();
}
