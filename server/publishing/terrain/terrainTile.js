import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { ContentError } from '../ContentError.js';

// An SRTM tile is a square of big-endian heights, in rows from the north, that spans one degree
// and shares its edges with its neighbours.
const SIDE_AT_3_ARC_SECONDS = 1201;
const SIDE_AT_1_ARC_SECOND = 3601;

export const VOID = -32768;

/** The file name of the tile with this south-west corner, such as "N47E010.hgt". */
export function tileName(west, south) {
  const digits = (degrees, count) => String(Math.abs(degrees)).padStart(count, '0');
  return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}.hgt`;
}

/** The tiles under a box, as `{west, south, name}`. */
export function tilesUnder(bbox) {
  const tiles = [];
  for (let south = Math.floor(bbox[1]); south < bbox[3]; south += 1) {
    for (let west = Math.floor(bbox[0]); west < bbox[2]; west += 1) {
      tiles.push({ west, south, name: tileName(west, south) });
    }
  }
  return tiles;
}

export function readTile(file) {
  const bytes = readFileSync(file);
  const side = Math.sqrt(bytes.length / Int16Array.BYTES_PER_ELEMENT);
  if (side !== SIDE_AT_3_ARC_SECONDS && side !== SIDE_AT_1_ARC_SECOND) {
    throw new ContentError(
      `${file} is not a whole terrain tile: its ${bytes.length} bytes fit neither 1 nor 3 arc seconds.`,
    );
  }
  const heights = new Int16Array(bytes.swap16().buffer, bytes.byteOffset, side * side);
  if (heights.every(height => height === VOID)) throw new ContentError(`${file} holds no heights.`);
  return { side, heights };
}

export function writeTile(file, { heights }) {
  return writeFile(file, Buffer.copyBytesFrom(heights).swap16());
}
