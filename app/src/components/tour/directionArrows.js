import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { bearingDeg } from '@radblatt/shared/geo/distance.js';

const MIN_SPACING_DP = 110;
const ARROW_LENGTH_DP = 12;
const MAX_ARROWS = 16;

/** The arrows in view, as `{alongM, position, bearing}`. */
export function directionArrows(course, { bbox, metresPerDp }) {
  // The spacing only doubles or halves, so the arrows keep their places while the map is zoomed.
  const spacingM = 2 ** Math.ceil(Math.log2(MIN_SPACING_DP * metresPerDp));
  const reachM = (ARROW_LENGTH_DP / 2) * metresPerDp;
  const arrows = [];
  for (let alongM = spacingM / 2; alongM < course.lengthM - spacingM / 4; alongM += spacingM) {
    const position = course.pointAt(alongM);
    if (!bboxContains(bbox, position)) continue;
    const bearing = bearingDeg(course.pointAt(alongM - reachM), course.pointAt(alongM + reachM));
    arrows.push({ alongM, position, bearing });
  }
  return arrows.slice(0, MAX_ARROWS);
}
