import { joinAlike } from '../lines/joinIntoStrokes.js';
import { splitAtJunctions } from '../lines/splitAtJunctions.js';
import { INDEX_INTERVAL_M, traceContours } from '../relief/contours.js';
import { readHeightGrid } from '../relief/heightGrid.js';
import { shortName } from './lettering.js';
import { fromTheMiddle, optionsAlong, toCurve } from './options.js';

const TRY_EVERY_STEPS = 3;

/** Many tries at one text along a line. Their `spacing` lets only a few of them through. */
export function wishesAlong(points, { mark, smoothing, offsets, ...limits }) {
  const curve = toCurve(points, smoothing);
  return fromTheMiddle(curve, TRY_EVERY_STEPS).map(index => ({
    anchor: curve[index],
    listOptions: () => optionsAlong(curve, index, mark, offsets),
    ...limits,
  }));
}

export function riverWishes(rivers) {
  const courses = joinAlike(splitAtJunctions(rivers), edge => ({
    name: edge.way.name,
    isWide: edge.way.isWide,
  }));
  return courses.flatMap(({ name, isWide, points }) =>
    wishesAlong(points, {
      mark: { kind: 'river', text: shortName(name) },
      smoothing: 2,
      offsets: isWide ? [0] : [9, -9, 13, -13],
      spacing: { [`river ${name}`]: 300 },
      maxInk: 10,
    }),
  );
}

export function contourWishes(terrain, box) {
  return traceContours(readHeightGrid(terrain, box), INDEX_INTERVAL_M).flatMap(
    ({ heightM, points }) =>
      wishesAlong(points, {
        mark: { kind: 'contour', text: String(heightM) },
        smoothing: 0,
        offsets: [0],
        spacing: { contour: 130 },
        maxInk: 0,
      }),
  );
}
