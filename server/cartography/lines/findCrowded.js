import { sort } from 'd3-array';
import { boxAround } from '../mercator.js';
import { createInkMeter } from './inkMeter.js';
import { lengthOf, resample } from './measure.js';

const CELL_DP = 2;
const SAMPLE_DP = 4;
const MIN_CLEAR_SHARE = 0.3;
const ENOUGH_CLEAR_SAMPLES = 12;

/**
 * The strokes that add little but clutter to an `area`. Taken from the longest down, a stroke stays
 * if enough of it is `clearanceAt(point)` away from those that have stayed and from the `fixed` ones.
 */
export function findCrowded(strokes, { area, fixed = [], clearanceAt }) {
  const kept = createInkMeter(area, CELL_DP);
  for (const { points } of fixed) kept.add(points);

  function isClear(point) {
    const side = 2 * clearanceAt(point);
    return kept.under(boxAround(point, [side, side])) === 0;
  }

  const crowded = [];
  for (const stroke of sort(strokes, each => -lengthOf(each.points))) {
    const samples = resample(stroke.points, SAMPLE_DP);
    const enough = Math.min(MIN_CLEAR_SHARE * samples.length, ENOUGH_CLEAR_SAMPLES);
    if (samples.filter(isClear).length >= enough) kept.add(stroke.points);
    else crowded.push(stroke);
  }
  return crowded;
}
