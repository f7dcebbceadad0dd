import { describe, expect, it } from 'vitest';
import { routeOver, toMetres, way } from '../../test/sketch.js';

describe('figures', () => {
  const mixedKilometre = [
    way('0,0 200,0', { traffic: 'heavy' }),
    way('200,0 700,0', { surface: 'firm', traffic: 'none', isSigned: true }),
    way('700,0 1500,0'),
  ];

  it('gives the kilometres by surface', () => {
    expect(routeOver(mixedKilometre).surfaceKm).toEqual({
      paved: 0.5,
      firm: 0.5,
      rough: 0,
      unknown: 0,
    });
  });

  it('gives the kilometres by traffic', () => {
    expect(routeOver(mixedKilometre).trafficKm).toEqual({
      carFree: 0.5,
      light: 0.3,
      moderate: 0,
      heavy: 0.2,
    });
  });

  it('gives the signposted share', () => {
    expect(routeOver(mixedKilometre).signpostedShare).toBe(0.5);
  });
});

describe('heights', () => {
  const straightRoad = [way('0,0 10000,0')];
  const to = [10_000, 0];

  it('sees a hill between two nodes that are far apart', () => {
    const heightAt = eastM => 500 + 200 * Math.sin((Math.PI * eastM) / 10_000);
    const { ascentM } = routeOver(straightRoad, { to, heightAt });
    expect(Math.abs(ascentM - 200)).toBeLessThan(5);
  });

  it('shows a flat road past trees as flat', () => {
    const heightAt = eastM => (eastM % 360 > 240 ? 6 : 0);
    expect(routeOver(straightRoad, { to, heightAt }).ascentM).toBeLessThan(10);
  });

  it('leaves heights and ascent unknown where there is no terrain', () => {
    const route = routeOver(straightRoad, { to, heightAt: () => null });
    expect([route.geometry[1][2], route.ascentM]).toEqual([null, null]);
  });
});

describe('warnings', () => {
  const warningsWith = (...middle) =>
    routeOver([way('0,0 400,0'), ...middle, way('600,0 1000,0')]).warnings;

  it('has none for a route that can be ridden throughout', () => {
    expect(warningsWith(way('400,0 600,0'))).toEqual([]);
  });

  it.each([
    ['steps', { kind: 'steps', access: 'push' }],
    ['pushing', { access: 'push' }],
    ['pushing', { oneway: -1 }],
    ['ferry', { kind: 'ferry' }],
  ])('warns of %s on %o', (kind, facts) => {
    expect(warningsWith(way('400,0 600,0', facts))).toMatchObject([
      { kind, startKm: 0.4, lengthKm: 0.2 },
    ]);
  });

  it('marks the place where the trouble starts', () => {
    const [{ position }] = warningsWith(way('600,0 400,0', { access: 'push' }));
    expect(toMetres(position)).toEqual([400, 0]);
  });

  it('has none of no length', () => {
    const sliver = way('400,0 400.2,0', { access: 'push' });
    expect(warningsWith(sliver, way('400.2,0 600,0'))).toEqual([]);
  });

  it('makes one warning of two footways in a row', () => {
    const footways = ['400,0 450,0', '450,0 600,0'].map(corners =>
      way(corners, { access: 'push' }),
    );
    expect(warningsWith(...footways)).toMatchObject([{ kind: 'pushing', lengthKm: 0.2 }]);
  });
});
