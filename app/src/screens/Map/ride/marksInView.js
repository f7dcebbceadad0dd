import { bboxContains, growBbox } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';

const MIN_SPACING_DP = 96;
const MARK_SIZE_DP = 32;
// The map moves with the rider between two updates of the view.
const VIEW_MARGIN_DP = 120;
const ROUND_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];

/**
 * The distance marks to draw, as `{number, position}`: round numbers of `unitM`, as many as the zoom
 * has room for. Where the tour comes back on itself, the earlier mark stands.
 */
export function marksInView(course, { bbox, metresPerDp }, unitM) {
  const interval = ROUND_INTERVALS.find(units => units * unitM >= MIN_SPACING_DP * metresPerDp);
  if (!interval) return [];

  const area = growBbox(bbox, VIEW_MARGIN_DP * metresPerDp);
  const marks = [];
  for (let number = interval; number * unitM < course.lengthM; number += interval) {
    const position = course.pointAt(number * unitM);
    const collides = mark => distanceM(mark.position, position) < MARK_SIZE_DP * metresPerDp;
    if (bboxContains(area, position) && !marks.some(collides)) marks.push({ number, position });
  }
  return marks;
}
