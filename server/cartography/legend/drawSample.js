import sharp from 'sharp';
import { cycleMapLayers } from '../cycleMap/cycleMapLayers.js';
import { loadMap } from '../mapnik/loadMap.js';
import { inlineSource } from '../mapnik/sources.js';
import { PX_PER_DP } from '../mercator.js';
import { blankPaper } from '../paper.js';
import { contours } from '../themes/contours.js';
import { SAMPLE_BOX } from './samples.js';

const [LEFT, BOTTOM, RIGHT, TOP] = SAMPLE_BOX;
const SIZE = { width: (RIGHT - LEFT) * PX_PER_DP, height: (TOP - BOTTOM) * PX_PER_DP };

/** A sample of the legend as a PNG, drawn by the cycle map's own layers. */
export async function drawSample(sample) {
  const layers = [contours, ...cycleMapLayers]
    .filter(layer => layer.name in sample)
    .map(layer => ({ ...layer, source: inlineSource(sample[layer.name]) }));
  const map = await loadMap(layers);
  const pixels = blankPaper(SIZE.width, SIZE.height);
  await map.drawOnto(pixels, SAMPLE_BOX);
  return sharp(pixels, { raw: { ...SIZE, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toBuffer();
}
