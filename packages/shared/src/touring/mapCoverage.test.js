import { expect, test } from 'vitest';
import { bboxContains } from '../geo/bbox.js';
import { createCourse } from './createCourse.js';
import { fewestRegions, joinPieces, unmappedPieces } from './mapCoverage.js';
import { about, at } from './test/tracks.js';

// Two points alone, so that only sampling between them can find a hole.
const course = createCourse({ geometry: [at(0), at(60_000)], segmentStarts: [0] });

const region = (id, fromKm, toKm, burden = 1) => ({
  id,
  burden,
  drawnBbox: [...at(fromKm * 1000 - 1, -1000), ...at(toKm * 1000 + 1, 1000)],
});

const piecesWithout = regions =>
  unmappedPieces(course, position =>
    regions.some(({ drawnBbox }) => bboxContains(drawnBbox, position)),
  );

function needed(catalogue, downloaded = []) {
  const positions = piecesWithout(downloaded).map(({ position }) => position);
  return fewestRegions(positions, catalogue, ({ burden }) => burden).map(({ id }) => id);
}

test('overlapping maps cover a tour between them', () => {
  expect(piecesWithout([region('west', 0, 35), region('east', 30, 60)])).toEqual([]);
});

test('a hole between two maps is found', () => {
  const pieces = piecesWithout([region('west', 0, 20), region('east', 30, 60)]);
  expect(joinPieces(pieces)).toEqual([{ fromM: about(20_000, 200), toM: about(30_000, 200) }]);
});

test('the largest region is left out where two others do alone', () => {
  const catalogue = [region('middle', 8, 52), region('west', 0, 30), region('east', 30, 60)];
  expect(needed(catalogue)).toEqual(['west', 'east']);
});

test('what is downloaded is not needed again', () => {
  const catalogue = [region('west', 0, 30), region('east', 30, 60)];
  expect(needed(catalogue, [catalogue[0]])).toEqual(['east']);
});

test('of equally few regions, the lesser burden wins', () => {
  expect(needed([region('paid', 0, 60, 9), region('free', 0, 60, 1)])).toEqual(['free']);
});

test('a part that no region holds does not stop the rest from being offered', () => {
  expect(needed([region('west', 0, 30)])).toEqual(['west']);
});
