import { METRES_PER_DEGREE, metresPerDegreeLon } from './distance.js';

/** The [west, south, east, north] box around one or more positions. */
export function bboxOf(positions) {
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    if (position[0] < bbox[0]) bbox[0] = position[0];
    if (position[1] < bbox[1]) bbox[1] = position[1];
    if (position[0] > bbox[2]) bbox[2] = position[0];
    if (position[1] > bbox[3]) bbox[3] = position[1];
  }
  return bbox;
}

export function bboxContains(bbox, position) {
  return (
    position[0] >= bbox[0] &&
    position[1] >= bbox[1] &&
    position[0] <= bbox[2] &&
    position[1] <= bbox[3]
  );
}

export function bboxesOverlap(one, other) {
  return one[0] <= other[2] && other[0] <= one[2] && one[1] <= other[3] && other[1] <= one[3];
}

export function bboxCentre([west, south, east, north]) {
  return [(west + east) / 2, (south + north) / 2];
}

/** The box with a margin on every side. */
export function growBbox([west, south, east, north], marginM) {
  const marginLon = marginM / metresPerDegreeLon((south + north) / 2);
  const marginLat = marginM / METRES_PER_DEGREE;
  return [west - marginLon, south - marginLat, east + marginLon, north + marginLat];
}
