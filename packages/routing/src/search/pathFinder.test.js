import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sketchGraph, way } from '../../test/sketch.js';
import { IMPASSABLE, sourceOf, targetOf } from '../graph/arcs.js';
import { createPathFinder } from './pathFinder.js';

const SETTINGS = { seed: 75_000, numRuns: 60 };

// Short ways on a small grid: many ties, parallel edges, loops, dead ends and separate parts.
const anyWay = fc
  .record({
    east: fc.integer({ min: 0, max: 7 }),
    north: fc.integer({ min: 0, max: 7 }),
    eastStep: fc.integer({ min: -1, max: 2 }),
    northStep: fc.integer({ min: -1, max: 2 }),
    kind: fc.constantFrom('unclassified', 'primary'),
    oneway: fc.constantFrom(0, 0, 1, -1),
    surface: fc.constantFrom('paved', 'paved', 'rough'),
  })
  .map(({ east, north, eastStep, northStep, ...facts }) =>
    way(
      `${100 * east},${100 * north} ${100 * (east + eastStep)},${100 * (north + northStep)}`,
      facts,
    ),
  );
const anyNetwork = fc.array(anyWay, { minLength: 1, maxLength: 250, size: 'max' });

/** Plain Dijkstra over the plain arcs, sharing no search code with the hierarchy. */
function costsByDijkstra({ edges, arcs, junctions }, start) {
  const costs = Array.from(junctions.firstLink, (_, junction) =>
    junction === start ? 0 : Infinity,
  );
  const open = new Set(costs.keys());
  while (open.size > 0) {
    const nearest = [...open].reduce((one, other) => (costs[other] < costs[one] ? other : one));
    open.delete(nearest);
    arcs.cost.forEach((cost, arc) => {
      if (cost === IMPASSABLE || sourceOf(edges, arc) !== nearest) return;
      const target = targetOf(edges, arc);
      costs[target] = Math.min(costs[target], costs[nearest] + cost);
    });
  }
  return costs;
}

/** Checks the paths from one junction to every other, in many random networks. */
function checkPaths(check) {
  const property = fc.property(anyNetwork, fc.nat(), (ways, draw) => {
    const graph = sketchGraph(ways);
    const findPath = createPathFinder(graph);
    const start = draw % graph.junctions.firstLink.length;
    const paths = Array.from(graph.junctions.firstLink, (_, junction) =>
      findPath([{ junction: start, cost: 0 }], [{ junction, cost: 0 }]),
    );
    check({ graph, start, paths });
  });
  fc.assert(property, SETTINGS);
}

it('finds exactly the costs that plain Dijkstra finds', () => {
  checkPaths(({ graph, start, paths }) => {
    expect(paths.map(path => path?.cost ?? Infinity)).toEqual(costsByDijkstra(graph, start));
  });
});

it('unpacks each path into an unbroken chain of arcs from start to goal', () => {
  checkPaths(({ graph, start, paths }) => {
    paths.forEach((path, goal) => {
      if (!path) return;
      const sources = path.arcs.map(arc => sourceOf(graph.edges, arc));
      const targets = path.arcs.map(arc => targetOf(graph.edges, arc));
      expect([...sources, goal]).toEqual([start, ...targets]);
    });
  });
});

it('reports the cost that the unpacked arcs add up to', () => {
  checkPaths(({ graph, paths }) => {
    for (const path of paths.filter(Boolean)) {
      expect(path.arcs.reduce((sum, arc) => sum + graph.arcs.cost[arc], 0)).toBe(path.cost);
    }
  });
});

it('counts what it costs to get to each departure', () => {
  const findPath = createPathFinder(sketchGraph([way('0,0 100,0'), way('100,0 200,0')]));
  const farButFree = { junction: 0, cost: 0 };
  const nearButDear = { junction: 1, cost: 1_000_000 };
  expect(findPath([nearButDear, farButFree], [{ junction: 2, cost: 0 }]).departure).toBe(
    farButFree,
  );
});
