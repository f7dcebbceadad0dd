import { normaliseFix } from './normaliseFix.js';

const KNOWN = {
  longitude: 10.3,
  latitude: 47.7,
  accuracy: 5,
  altitude: 720,
  altitudeAccuracy: 4,
  speed: 4,
  heading: 90,
};

const fixOn = (os, coords) =>
  normaliseFix({ timestamp: 1000.4, coords: { ...KNOWN, ...coords } }, os);

describe('on iOS', () => {
  test('a full report passes through', () => {
    expect(fixOn('ios')).toEqual({
      time: 1000,
      position: [10.3, 47.7],
      accuracyM: 5,
      eleM: 720,
      speedMs: 4,
      courseDeg: 90,
    });
  });

  test('negative readings are unknown', () => {
    const fix = fixOn('ios', { speed: -1, heading: -1, altitudeAccuracy: -1 });
    expect(fix).toMatchObject({ eleM: null, speedMs: null, courseDeg: null });
  });

  test('a negative accuracy means no fix', () => {
    expect(fixOn('ios', { accuracy: -1 })).toBeNull();
  });
});

describe('on Android', () => {
  test('readings of 0 are unknown', () => {
    const fix = fixOn('android', { speed: 0, heading: 0, altitude: 0, altitudeAccuracy: 0 });
    expect(fix).toMatchObject({ eleM: null, speedMs: null, courseDeg: null });
  });

  test('a course of 0 at riding pace is north', () => {
    expect(fixOn('android', { heading: 0 }).courseDeg).toBe(0);
  });

  test('an accuracy of 0 means no fix', () => {
    expect(fixOn('android', { accuracy: 0 })).toBeNull();
  });

  test('version 7, which reports no altitude accuracy, still gives a height', () => {
    expect(fixOn('android', { altitudeAccuracy: undefined }).eleM).toBe(fixOn('android').eleM);
  });

  test.each([
    ['Kempten', 10.32, 47.73, 47],
    ['Hamburg', 10, 53.55, 40],
    ['Utrecht', 5.12, 52.09, 43],
    ['New York', -74, 40.7, -33],
  ])('the altitude in %s is brought to sea level', (_, longitude, latitude, seaLevelM) => {
    const { eleM } = fixOn('android', { longitude, latitude, altitude: 100 + seaLevelM });
    expect(Math.abs(eleM - 100)).toBeLessThan(3);
  });
});

test('the position 0,0 means no fix', () => {
  expect(fixOn('ios', { longitude: 0, latitude: 0 })).toBeNull();
});
