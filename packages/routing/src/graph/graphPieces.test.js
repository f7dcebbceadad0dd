import { expect, it } from 'vitest';
import { sketchGraph, way } from '../../test/sketch.js';
import { allocateGraph, layoutOf, piecesOf } from './graphPieces.js';

function copyByPieces(graph) {
  const copy = allocateGraph(JSON.parse(JSON.stringify(layoutOf(graph))));
  const pieces = piecesOf(graph);
  piecesOf(copy).forEach((piece, index) => piece.set(pieces[index]));
  return copy;
}

it('puts a graph together again from its layout and pieces', () => {
  const graph = sketchGraph([way('0,0 500,0 1000,0'), way('500,0 500,500', { surface: 'firm' })]);
  expect(copyByPieces(graph)).toEqual(graph);
});

it('carries a column that is larger than one piece', () => {
  const graph = { wayTypes: [], arcs: { cost: new Int32Array(100_000).map((_, arc) => arc) } };
  expect(piecesOf(graph).length).toBeGreaterThan(1);
  expect(copyByPieces(graph).arcs.cost.every((cost, arc) => cost === arc)).toBe(true);
});
