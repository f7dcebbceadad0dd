import sharp from 'sharp';
import { openCycleMap } from '../../cartography/cycleMap/openCycleMap.js';
import { drawPyramid } from './drawPyramid.js';

// Each core has a worker of its own, and no picture is used twice.
sharp.concurrency(1);
sharp.cache(false);

let cycleMap;

export default async function drawTiles({ databaseUrl, terrainDir, tiles, dir }) {
  cycleMap ??= await openCycleMap({ databaseUrl, terrainDir });
  await drawPyramid({ tiles, dir, drawBlock: cycleMap.drawBlock });
}
