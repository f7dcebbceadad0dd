import sharp from 'sharp';
import { groundMetresPerDp, PX_PER_DP } from '../mercator.js';
import { palette } from '../palette.js';
import { channelsOf } from '../paper.js';
import { CELL_DP, MARGIN_CELLS } from './heightGrid.js';

const CELL_PX = CELL_DP * PX_PER_DP;
const DEEPEST_SHADE = 0.42;

// Shade grows quickly at first and then levels off, so that hills show and the Alps stay readable.
const HALF_SHADE_SLOPE = 0.3;

// Without some shade from steepness alone, a slope that faces across the light would look flat.
const STEEPNESS_WEIGHT = 0.35;

const [PAPER, SHADOW, SUNLIGHT] = [palette.paper, palette.shadow, palette.white].map(channelsOf);

/** From -1, in full light, to 1, in full shade. The light comes from the north-west. */
function shadeOf(slopeEast, slopeNorth) {
  const awayFromLight = (slopeNorth - slopeEast) * Math.SQRT1_2;
  const darkness = awayFromLight + STEEPNESS_WEIGHT * Math.hypot(slopeEast, slopeNorth);
  return darkness / (Math.abs(darkness) + HALF_SHADE_SLOPE);
}

function colourOf(shade) {
  const [tint, share] = shade > 0 ? [SHADOW, shade * DEEPEST_SHADE] : [SUNLIGHT, -shade];
  return PAPER.map((paper, channel) => Math.round(paper + (tint[channel] - paper) * share));
}

/** The paper with the hills shaded on it, as RGBA pixels for the box of a height grid. */
export function drawHillshade({ side, pointAt, riseAt }) {
  const cells = Buffer.alloc(side * side * 3);
  for (let row = 0; row < side; row++) {
    const cellM = CELL_DP * groundMetresPerDp(pointAt(0, row));
    for (let column = 0; column < side; column++) {
      const [eastM, northM] = riseAt(column, row);
      cells.set(colourOf(shadeOf(eastM / cellM, northM / cellM)), (row * side + column) * 3);
    }
  }

  const marginPx = MARGIN_CELLS * CELL_PX;
  const sidePx = side * CELL_PX - 2 * marginPx;
  return sharp(cells, { raw: { width: side, height: side, channels: 3 } })
    .resize(side * CELL_PX, side * CELL_PX, { kernel: 'cubic' })
    .extract({ left: marginPx, top: marginPx, width: sidePx, height: sidePx })
    .ensureAlpha()
    .raw()
    .toBuffer();
}
