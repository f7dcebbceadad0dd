import { bboxesOverlap } from '@radblatt/shared/geo/bbox.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createInkMeter } from '../lines/inkMeter.js';
import { AREA, eastwards } from '../test/madeUpWays.js';
import { nameWish } from './nameWishes.js';
import { placeLabels } from './placeLabels.js';
import { serviceWishes } from './serviceWishes.js';

const village = point => nameWish({ type: 'village', name: 'Buchenberg', point });
const place = (wishes, surroundings) =>
  placeLabels(wishes, { settled: [], inkUnder: () => 0, ...surroundings });

it('writes a name on its place when nothing is in the way', () => {
  const [{ marks }] = place([village([10, 20])]);
  expect(marks).toEqual([{ kind: 'village', text: 'Buchenberg', points: [[10, 20]] }]);
});

it('moves a name off the road through its village', () => {
  const ink = createInkMeter(AREA, 2);
  ink.add(eastwards(0, -200, 200));
  const [{ boxes }] = place([village([0, 0])], { inkUnder: ink.under });
  expect(bboxesOverlap(boxes[0], [-200, 0, 200, 0])).toBe(false);
});

it('keeps clear of a label that a neighbouring sheet has settled', () => {
  const settled = place([village([0, 0])]);
  const [{ boxes }] = place([village([5, 0])], { settled });
  expect(bboxesOverlap(boxes[0], settled[0].boxes[0])).toBe(false);
});

it('lets one symbol stand for the inns of a village', () => {
  const inns = eastwards(0, 0, 40, 300).map(point => ({ type: 'food', point }));
  const labels = place(serviceWishes(inns, ['food']));
  expect(labels.map(label => label.anchor)).toEqual(eastwards(0, 0, 300));
});

it('never lets two labels overlap', () => {
  const coordinate = fc.integer({ min: -80, max: 80 });
  const property = fc.property(
    fc.array(fc.tuple(coordinate, coordinate), { minLength: 10 }),
    points => {
      const boxes = place(points.map(village)).flatMap(label => label.boxes);
      const collides = box => boxes.some(other => other !== box && bboxesOverlap(box, other));
      expect(boxes.filter(collides)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 13 });
});
