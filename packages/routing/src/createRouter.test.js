import { describe, expect, it } from 'vitest';
import { routeOver, toMetres, way } from '../test/sketch.js';

const refusal = facts => expect.objectContaining({ name: 'NoRouteError', ...facts });

describe('the line', () => {
  const bend = way('0,0 100,0 100,100 200,100');

  it('follows a way between two points in its middle', () => {
    const { geometry } = routeOver([bend], { from: [50, 0], to: [150, 100] });
    expect(geometry.map(toMetres).join(' ')).toBe('50,0 100,0 100,100 150,100');
  });

  it('follows a way against the direction that it is drawn in', () => {
    const { geometry } = routeOver([bend], { from: [150, 100], to: [50, 0] });
    expect(geometry.map(toMetres).join(' ')).toBe('150,100 100,100 100,0 50,0');
  });

  it('names each junction once', () => {
    const ways = [way('0,0 100,0'), way('200,0 100,0'), way('200,0 300,0')];
    const { geometry } = routeOver(ways, { to: [300, 0] });
    expect(geometry.map(toMetres).join(' ')).toBe('0,0 100,0 200,0 300,0');
  });

  it('goes round a one-way ring to a point just behind the start', () => {
    const ring = way('0,0 100,0 100,100 0,100 0,0', { oneway: 1, kind: 'primary' });
    const { geometry } = routeOver([ring], { from: [60, 0], to: [40, 0] });
    expect(geometry.map(toMetres).join(' ')).toBe('60,0 100,0 100,100 0,100 0,0 40,0');
  });

  it('has two ends and no length where start and goal are one', () => {
    const { geometry } = routeOver([bend], { from: [50, 0], to: [50, 0] });
    expect(geometry.map(toMetres).join(' ')).toBe('50,0 50,0');
  });
});

describe('refusals', () => {
  const road = way('0,0 1000,0');

  it.each(['from', 'to'])('says that "%s" is too far from any way', end => {
    expect(() => routeOver([road], { [end]: [500, 1100] })).toThrow(
      refusal({ reason: 'tooFar', end }),
    );
  });

  it('finds no connection between two networks', () => {
    const otherBank = way('0,300 1000,300');
    expect(() => routeOver([road, otherBank], { to: [1000, 300] })).toThrow(
      refusal({ reason: 'noConnection' }),
    );
  });

  it('finds no way at all in an empty graph', () => {
    expect(() => routeOver([])).toThrow(refusal({ reason: 'tooFar' }));
  });
});
