import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { tilesUnder } from '@radblatt/server/publishing/terrain/terrainTile.js';
import { createOsmFile } from '@radblatt/server/test/osmFile.js';
import { writeTerrainTile } from '@radblatt/server/test/osmTerrain.js';
import { bboxContains, growBbox } from '@radblatt/shared/geo/bbox.js';
import { randomLcg } from 'd3-random';
import { createLand } from './createLand.js';
import { createMesh } from './createMesh.js';
import { drawNature } from './drawNature.js';
import { drawSettlements } from './drawSettlements.js';
import { drawWays } from './drawWays.js';
import { layWays } from './layWays.js';
import { HALF_HEIGHT_KM, HALF_WIDTH_KM, toPosition, toSpot } from './plan.js';
import { SAMPLE_REGIONS, SAMPLE_TOURS } from './sampleContent.js';

const SEED = 1817;
const BOUNDS = [
  ...toPosition([-HALF_WIDTH_KM, -HALF_HEIGHT_KM]),
  ...toPosition([HALF_WIDTH_KM, HALF_HEIGHT_KM]),
];
const TERRAIN_MARGIN_M = 2000;
const PLAIN_BEYOND_M = 700;

function drawLandscape(land, random) {
  const pick = list => list[Math.floor(random() * list.length)];
  const mesh = createMesh(land, random);
  const sites = layWays(mesh, land, { random, pick });

  const osm = createOsmFile();
  drawNature(osm, land);
  drawWays(osm, mesh, sites);
  drawSettlements(osm, { land, mesh, sites, random });
  return osm;
}

async function writeTerrain(terrainDir, land) {
  const shaped = growBbox(BOUNDS, TERRAIN_MARGIN_M);
  const heightAt = (...position) =>
    bboxContains(shaped, position) ? land.heightM(toSpot(position)) : PLAIN_BEYOND_M;
  for (const tile of tilesUnder(BOUNDS)) await writeTerrainTile(terrainDir, { ...tile, heightAt });
}

async function writeJson(file, value) {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

/** Writes an invented countryside as an editor's inputs. It is the same every time. */
export async function writeSampleLandscape(dir) {
  const osmFile = join(dir, 'sample.osm');
  const terrainDir = join(dir, 'terrain');
  const contentDir = join(dir, 'content');

  const random = randomLcg(SEED);
  const land = createLand(random);
  await writeTerrain(terrainDir, land);
  await drawLandscape(land, random).write(osmFile, { bounds: BOUNDS });

  await writeJson(join(contentDir, 'regions.json'), SAMPLE_REGIONS);
  for (const [path, tour] of Object.entries(SAMPLE_TOURS)) {
    await writeJson(join(contentDir, 'tours', `${path}.json`), tour);
  }
  return { osmFile, terrainDir, contentDir };
}
