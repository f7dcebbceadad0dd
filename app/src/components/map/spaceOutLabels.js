import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { mapLabelSize } from './MapLabel.js';
import { toDp } from './viewport.js';

const MAX_LABELS = 24;
const CLEAR_SIDEWAYS_DP = 16;
const CLEAR_UP_AND_DOWN_DP = 52;

/**
 * The places to label in a view, as `{name, position, size}`: the most important ones that leave
 * each other room. That also drops the second copy of a town where regions overlap.
 */
export function spaceOutLabels(places, { bbox, zoom }) {
  const candidates = places
    .filter(({ lon, lat }) => bboxContains(bbox, [lon, lat]))
    .sort((one, other) => other.importance - one.importance);

  const labels = [];
  for (const { name, lon, lat } of candidates) {
    const [x, y] = toDp([lon, lat], zoom);
    const size = mapLabelSize(name);
    const isInTheWay = label =>
      Math.abs(label.x - x) < (label.size.width + size.width) / 2 + CLEAR_SIDEWAYS_DP &&
      Math.abs(label.y - y) < CLEAR_UP_AND_DOWN_DP;
    if (!labels.some(isInTheWay)) labels.push({ name, position: [lon, lat], size, x, y });
    if (labels.length === MAX_LABELS) break;
  }
  return labels;
}
