/**
 * An option is one way to put a label on the map: the `marks` to draw, each `{kind, text, points}`,
 * the `boxes` that they take up, and a `cost` for straying from the ideal spot.
 */

import { blur, range, transpose } from 'd3-array';
import { direction, distance, lengthOf, resample } from '../lines/measure.js';
import { boxAround } from '../mercator.js';
import { LETTERING, measureText } from './lettering.js';

const COMPASS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [0.75, 0.9],
  [-0.75, 0.9],
  [0.75, -0.9],
  [-0.75, -0.9],
];

const CURVE_STEP_DP = 6;
const MIN_STRAIGHTNESS = 0.975;

export function optionAt(point, size, mark, cost = 0) {
  return { marks: [{ ...mark, points: [point] }], boxes: [boxAround(point, size)], cost };
}

/** Options all round an anchor, with each of `gaps` between it and the mark's edge. */
export function optionsAround([x, y], [width, height], mark, gaps) {
  return gaps.flatMap(gap =>
    COMPASS.map(([east, north], order) => {
      const centre = [x + east * (width / 2 + gap), y + north * (height / 2 + gap)];
      return optionAt(centre, [width, height], mark, 6 + 1.5 * gap + order / 2);
    }),
  );
}

/** A line with its wiggles smoothed away, so that letters can follow it. */
export function toCurve(points, smoothing) {
  return transpose(transpose(resample(points, CURVE_STEP_DP)).map(axis => blur(axis, smoothing)));
}

/** Options for a text along a curve around one of its points, at each of `offsets` to its left. */
export function optionsAlong(curve, index, mark, offsets) {
  const [width, height] = measureText(mark.text, LETTERING[mark.kind]);
  const reach = Math.ceil(width / 2 / CURVE_STEP_DP) + 1;
  if (index < reach || index + reach >= curve.length) return [];

  const stretch = curve.slice(index - reach, index + reach + 1);
  const chord = distance(stretch[0], stretch.at(-1));
  if (chord < width + 2 || chord < MIN_STRAIGHTNESS * lengthOf(stretch)) return [];

  const heading = direction(stretch[0], stretch.at(-1));
  return offsets.map(offset => {
    const [east, north] = [-Math.sin(heading) * offset, Math.cos(heading) * offset];
    const points = stretch.map(([x, y]) => [x + east, y + north]);
    const boxes = points.slice(1, -1).map(point => boxAround(point, [height, height]));
    return { marks: [{ ...mark, points }], boxes, cost: 0 };
  });
}

/** Every `step`th index of a list, from its middle outwards. */
export function fromTheMiddle(list, step = 1) {
  const offCentre = index => Math.abs(index - (list.length - 1) / 2);
  return range(0, list.length, step).sort((one, other) => offCentre(one) - offCentre(other));
}
