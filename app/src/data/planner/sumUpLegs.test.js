import { sumUpLegs } from './sumUpLegs.js';

const LEGS = [
  { mode: 'straight', startM: 0, lengthM: 500, details: null },
  { mode: 'unrouted', startM: 500, lengthM: 1500, details: null },
  { mode: 'kept', startM: 2000, lengthM: 8000, details: null },
  {
    mode: 'routed',
    startM: 10_000,
    lengthM: 4000,
    details: {
      surfaceKm: { paved: 3, unknown: 1 },
      trafficKm: { light: 4 },
      signpostedShare: 0.25,
      warnings: [{ kind: 'ferry', startKm: 2.5 }],
    },
  },
];

test('straight and failed legs count as not routed', () => {
  expect(sumUpLegs(LEGS).notRoutedKm).toBe(2);
});

test('the surface of a leg that the router did not find is unknown', () => {
  expect(sumUpLegs(LEGS).surfaceKm).toEqual({ paved: 3, unknown: 11 });
});

test('a signposted share counts by the length of its leg', () => {
  expect(sumUpLegs(LEGS).signpostedKm).toBe(1);
});

test('a warning is placed from the start of the whole plan', () => {
  expect(sumUpLegs(LEGS).warnings).toEqual([{ kind: 'ferry', startKm: 12.5 }]);
});
