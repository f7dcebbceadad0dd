import { bboxesOverlap } from '@radblatt/shared/geo/bbox.js';
import { expect, it } from 'vitest';
import { generaliseNetwork } from '../network/generaliseNetwork.js';
import { AREA } from '../test/madeUpWays.js';
import { labelSheet } from './labelSheet.js';

/** The labels of two sheets that meet at x = 0, the western one first. */
function labelTwoSheets(places) {
  const network = generaliseNetwork([], AREA);
  const sheet = { area: AREA, network, places, services: [], junctions: [], rivers: [] };
  const terrain = { heightAt: () => 0 };
  const west = labelSheet({ ...sheet, box: [-256, -256, 0, 256] }, { terrain, settled: [] });
  const east = labelSheet({ ...sheet, box: [0, -256, 256, 256] }, { terrain, settled: west });
  return [...west, ...east];
}

const HAMLET = { type: 'hamlet', name: 'Hinterholz', point: [-25, 0] };
const TOWN = { type: 'town', name: 'Oberstdorf', point: [25, 0] };

it('names a place on the border of two sheets once', () => {
  expect(labelTwoSheets([{ ...TOWN, point: [0, 0] }])).toHaveLength(1);
});

it('has a hamlet make room for a town on the next sheet', () => {
  const [hamlet, town] = labelTwoSheets([HAMLET, TOWN]);
  expect(town.marks[0].points).toEqual([TOWN.point]);
  expect(bboxesOverlap(hamlet.boxes[0], town.boxes[0])).toBe(false);
});
