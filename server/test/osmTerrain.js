import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { tileName, writeTile } from '../publishing/terrain/terrainTile.js';

/** Writes the SRTM tile with this south-west corner, with the heights of `heightAt(lon, lat)`. */
export async function writeTerrainTile(dir, { west, south, heightAt, side = 1201 }) {
  const heights = new Int16Array(side * side);
  for (let row = 0; row < side; row += 1) {
    const lat = south + 1 - row / (side - 1);
    for (let column = 0; column < side; column += 1) {
      heights[row * side + column] = Math.round(heightAt(west + column / (side - 1), lat));
    }
  }
  await mkdir(dir, { recursive: true });
  await writeTile(join(dir, tileName(west, south)), { heights });
}
