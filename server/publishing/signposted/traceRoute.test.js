import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { traceRoute } from './traceRoute.js';

/** Positions from [east, north] in kilometres. */
const line = (...spots) =>
  spots.map(([east, north]) => offsetPosition([10.3, 47.7], east * 1000, north * 1000));
const way = (...spots) => ({ positions: line(...spots), direction: 0 });
const forward = (...spots) => ({ ...way(...spots), direction: 1 });
const trace = (...ways) =>
  traceRoute(ways).segments.map(segment => segment.map(point => point.position));

describe('traceRoute', () => {
  it('runs in the order of its members, even where a way points backwards', () => {
    expect(trace(way([1, 0], [2, 0]), way([1, 0], [0, 0]))).toEqual([line([2, 0], [1, 0], [0, 0])]);
  });

  it('finds the same line however the members are shuffled', () => {
    const spots = [
      [0, 0],
      [1, 1],
      [2, 0],
      [3, 1],
      [4, 0],
      [5, 1],
    ];
    const ways = spots.slice(1).map((spot, index) => way(spots[index], spot));

    fc.assert(
      fc.property(fc.shuffledSubarray(ways, { minLength: ways.length }), shuffled => {
        expect([[line(...spots)], [line(...spots).reverse()]]).toContainEqual(trace(...shuffled));
      }),
      { seed: 1 },
    );
  });

  it('keeps a real gap as a gap', () => {
    expect(trace(way([0, 0], [2, 0]), way([4, 0], [3, 0]))).toEqual([
      line([0, 0], [2, 0]),
      line([3, 0], [4, 0]),
    ]);
  });

  it('rides across a gap the width of a road', () => {
    expect(trace(way([0, 0], [2, 0]), way([2.02, 0], [3, 0]))).toHaveLength(1);
  });

  it('puts a short piece between the two long ones that it lies between', () => {
    const segments = trace(way([0, 0], [5, 0]), way([8, 0], [12, 0]), way([6, 0], [7, 0]));

    expect(segments[1]).toEqual(line([6, 0], [7, 0]));
  });

  it('takes the forward branch of a split, and leaves out the shorter one that leads back', () => {
    const segments = trace(
      way([0, 0], [1, 0]),
      forward([1, 0], [1.5, 0.1], [2, 0]),
      forward([2, 0], [1, 0]),
      way([2, 0], [3, 0]),
    );

    expect(segments).toEqual([line([0, 0], [1, 0], [1.5, 0.1], [2, 0], [3, 0])]);
  });

  it('does not turn back along the other branch of a wide split near its end', () => {
    const segments = trace(
      way([0, 0], [20, 0]),
      forward([20, 0], [22, 0.5], [24, 0]),
      forward([24, 0], [22, -0.5], [20, 0]),
      way([24, 0], [25, 0]),
    );

    expect(segments).toEqual([line([0, 0], [20, 0], [22, 0.5], [24, 0], [25, 0])]);
  });

  it('does not take two carriageways that meet at both ends for a loop', () => {
    const segments = trace(forward([0, 0], [1, 0.02], [2, 0]), forward([2, 0], [1, -0.02], [0, 0]));

    expect(segments).toEqual([line([0, 0], [1, 0.02], [2, 0])]);
  });

  it('goes all the way round a loop', () => {
    const corners = [
      [0, 0],
      [2, 0],
      [2, 2],
      [0, 2],
      [0, 0],
    ];

    expect(trace(forward(...corners))).toEqual([line(...corners)]);
  });

  it('leaves a side trip out of the line', () => {
    expect(trace(way([0, 0], [3, 0], [6, 0]), way([3, 0], [3, 1]))).toEqual([
      line([0, 0], [3, 0], [6, 0]),
    ]);
  });

  it('leaves out a side trip that is not quite joined to the line', () => {
    expect(trace(way([0, 0], [3, 0], [6, 0]), way([3, 0.1], [3, 1]))).toEqual([
      line([0, 0], [3, 0], [6, 0]),
    ]);
  });

  it('leaves out a scrap of way far from the line', () => {
    expect(trace(way([0, 0], [6, 0]), way([3, 2], [3, 2.01]))).toEqual([line([0, 0], [6, 0])]);
  });

  it('measures the branches that it left out', () => {
    const { branchesM } = traceRoute([way([0, 0], [3, 0], [6, 0]), way([3, 0], [3, 1])]);

    expect(branchesM).toBeCloseTo(1000, -1);
  });
});
