import { least, sum } from 'd3-array';
import RBush from 'rbush';
import { distance } from '../lines/measure.js';
import { growBox } from '../mercator.js';

const CLEARANCE_DP = 1.5;

const toRect = ([minX, minY, maxX, maxY]) => ({ minX, minY, maxX, maxY });

/**
 * Gives each wish in turn its best free option, or leaves it out. A wish has:
 *
 * - `anchor`: the point that it is about
 * - `listOptions()`
 * - `spacing`, if it belongs to any groups: for each, how far it keeps from the group's others
 * - `isOnWay`, if it belongs on a way. Any other avoids them, and hides `maxInk` at most
 *
 * `settled` labels are already on the map. Returns the new ones: `{anchor, groups, marks, boxes}`.
 */
export function placeLabels(wishes, { settled, inkUnder }) {
  const taken = new RBush();
  const anchorsByGroup = new Map();

  function take({ anchor, groups, boxes }) {
    for (const box of boxes) taken.insert(toRect(growBox(box, CLEARANCE_DP)));
    for (const group of groups) {
      if (!anchorsByGroup.has(group)) anchorsByGroup.set(group, []);
      anchorsByGroup.get(group).push(anchor);
    }
  }

  function isCrowded({ anchor, spacing = {} }) {
    return Object.keys(spacing).some(group =>
      anchorsByGroup.get(group)?.some(other => distance(anchor, other) < spacing[group]),
    );
  }

  function chooseOption({ listOptions, isOnWay, maxInk = Infinity }) {
    const possible = listOptions()
      .filter(option => !option.boxes.some(box => taken.collides(toRect(box))))
      .map(option => ({ option, ink: isOnWay ? 0 : sum(option.boxes, inkUnder) }))
      .filter(({ ink }) => ink <= maxInk);
    return least(possible, ({ option, ink }) => option.cost + ink)?.option;
  }

  settled.forEach(take);
  const labels = [];
  for (const wish of wishes) {
    const option = !isCrowded(wish) && chooseOption(wish);
    if (!option) continue;
    labels.push({
      anchor: wish.anchor,
      groups: Object.keys(wish.spacing ?? {}),
      marks: option.marks,
      boxes: option.boxes,
    });
    take(labels.at(-1));
  }
  return labels;
}
