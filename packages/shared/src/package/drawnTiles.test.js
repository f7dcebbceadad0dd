import { describe, expect, test } from 'vitest';
import { tileCorner } from '../geo/tiles.js';
import { isDrawnAt, toTileRuns } from './drawnTiles.js';

describe('toTileRuns', () => {
  test('joins the neighbours in a row, in whatever order they come', () => {
    const tiles = [6, 4, 5].map(x => ({ x, y: 1 }));
    expect(toTileRuns(tiles)).toEqual([[1, 4, 6]]);
  });

  test('starts a run after a gap', () => {
    const tiles = [4, 6].map(x => ({ x, y: 1 }));
    expect(toTileRuns(tiles)).toEqual([
      [1, 4, 4],
      [1, 6, 6],
    ]);
  });

  test('starts a run in each row', () => {
    expect(
      toTileRuns([
        { x: 4, y: 1 },
        { x: 5, y: 2 },
      ]),
    ).toEqual([
      [1, 4, 4],
      [2, 5, 5],
    ]);
  });
});

describe('isDrawnAt', () => {
  const at = (x, y) => tileCorner(4330 + x, 2856 + y, 13);
  const manifest = { drawnBbox: [...at(0.5, 2), ...at(2, 0)], drawnTiles: [[2856, 4330, 4331]] };

  test('is true in a drawn tile', () => {
    expect(isDrawnAt(manifest, at(1.5, 0.5))).toBe(true);
  });

  test('is false in the box where no tile is drawn', () => {
    expect(isDrawnAt(manifest, at(1.5, 1.5))).toBe(false);
  });

  test('is false in the transparent margin of an edge tile', () => {
    expect(isDrawnAt(manifest, at(0.2, 0.5))).toBe(false);
  });
});
