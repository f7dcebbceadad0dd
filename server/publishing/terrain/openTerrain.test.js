import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { writeTerrainTile } from '../../test/osmTerrain.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { openTerrain } from './openTerrain.js';
import { VOID } from './terrainTile.js';

// Rises by 1 m a sample to the east and by 2 m a sample to the north, at 3 arc seconds.
const slope = (lon, lat) => (lon - 10) * 1200 + (lat - 47) * 2400;

describe('openTerrain', () => {
  let scratch;
  beforeEach(async () => {
    scratch = await createScratchDir();
  });
  afterEach(() => scratch.remove());

  async function terrainWith(...tiles) {
    for (const tile of tiles)
      await writeTerrainTile(scratch.dir, { west: 10, south: 47, heightAt: slope, ...tile });
    return openTerrain(scratch.dir);
  }

  it.each([
    [3, 1201],
    [1, 3601],
  ])('reads a tile of %i arc seconds', async (_, side) => {
    const terrain = await terrainWith({ side });

    expect(terrain.heightAt(10.25, 47.5)).toBeCloseTo(1500);
  });

  it('interpolates between samples', async () => {
    const terrain = await terrainWith({});

    expect(terrain.heightAt(10 + 0.5 / 1200, 47 + 0.25 / 1200)).toBeCloseTo(1);
  });

  it('has no step at the seam between two tiles', async () => {
    const terrain = await terrainWith({ south: 47 }, { south: 48 });

    expect(terrain.heightAt(10.5, 47.999999)).toBeCloseTo(terrain.heightAt(10.5, 48), 1);
  });

  it('carries a slope on through a void', async () => {
    const isInVoid = (lon, lat) => Math.hypot(lon - 10.5, lat - 47.5) < 0.005;
    const terrain = await terrainWith({
      heightAt: (lon, lat) => (isInVoid(lon, lat) ? VOID : slope(lon, lat)),
    });

    expect(terrain.heightAt(10.5, 47.5025)).toBeCloseTo(1806, 0);
  });

  it('knows no height where there is no tile', async () => {
    const terrain = await terrainWith({});

    expect(terrain.heightAt(11.5, 47.5)).toBeNull();
  });

  it('finds tiles west of Greenwich and south of the equator', async () => {
    await writeFile(join(scratch.dir, 'S01W002.hgt'), Buffer.alloc(2 * 1201 * 1201));

    expect(openTerrain(scratch.dir).heightAt(-1.5, -0.5)).toBe(0);
  });

  it('refuses a truncated tile by name', async () => {
    await writeFile(join(scratch.dir, 'N47E010.hgt'), Buffer.alloc(5000));

    expect(() => openTerrain(scratch.dir).heightAt(10.5, 47.5)).toThrow(
      'N47E010.hgt is not a whole terrain tile',
    );
  });

  it('refuses a tile that is all void', async () => {
    const terrain = await terrainWith({ heightAt: () => VOID });

    expect(() => terrain.heightAt(10.5, 47.5)).toThrow('N47E010.hgt holds no heights');
  });
});
