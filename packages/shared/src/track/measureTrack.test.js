import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, lineThrough, trackThrough, withGaps } from '../touring/test/tracks.js';
import { measureTrack } from './measureTrack.js';
import { trackFromSegments } from './segments.js';
import { createTrackMeter } from './trackMeter.js';

const overHeights = (heights, spacingM = 10) =>
  trackFromSegments([heights.map((heightM, index) => [...at(index * spacingM), heightM])]);

test('a degree of latitude is 111.195 km long', () => {
  const track = {
    geometry: [
      [10, 47],
      [10, 48],
    ],
    segmentStarts: [0],
  };
  expect(measureTrack(track).lengthKm).toBeCloseTo(111.195, 3);
});

test('a steady 500 m climb counts although no step rises by 3 m', () => {
  const track = trackFromSegments([
    lineThrough(
      [
        [0, 0, 700],
        [10_000, 0, 1200],
      ],
      3,
    ),
  ]);
  const { ascentM } = measureTrack(track);
  expect(ascentM).toBeGreaterThanOrEqual(497);
  expect(ascentM).toBeLessThanOrEqual(500);
});

test('descent mirrors ascent', () => {
  expect(measureTrack(overHeights([540, 530, 520, 510, 500]))).toMatchObject({
    ascentM: 0,
    descentM: 40,
  });
});

test('noise on a flat road is no climb', () => {
  const heights = [500, 500, 504, 496, 504, 496, 504, 496, 500, 500];
  expect(measureTrack(overHeights(heights)).ascentM).toBe(0);
});

test('one stray height is averaged over five points', () => {
  const heights = [500, 500, 500, 500, 550, 500, 500, 500, 500];
  expect(measureTrack(overHeights(heights)).ascentM).toBe(10);
});

test('hills between points a kilometre apart are not smoothed away', () => {
  expect(measureTrack(overHeights([500, 600, 500, 600, 500], 1000)).ascentM).toBe(200);
});

test('a gap is not measured', () => {
  const track = withGaps(trackThrough([0, 0], [2000, 0]), trackThrough([30_000, 0], [31_000, 0]));
  expect(measureTrack(track).lengthKm).toBeCloseTo(3, 3);
});

test('a gap is not climbed', () => {
  const track = withGaps(overHeights([500, 500, 500]), overHeights([900, 900, 900]));
  expect(measureTrack(track).ascentM).toBe(0);
});

test('without heights, ascent and descent are unknown', () => {
  expect(measureTrack(overHeights([null, null, null]))).toMatchObject({
    ascentM: null,
    descentM: null,
  });
});

test('an unknown height is no dip to sea level', () => {
  expect(measureTrack(overHeights([500, null, 520], 1000))).toMatchObject({
    ascentM: 20,
    descentM: 0,
  });
});

test('reading a growing track’s figures does not change them', () => {
  const heightLists = fc.array(fc.option(fc.integer({ min: 400, max: 440 })), { maxLength: 40 });
  fc.assert(
    fc.property(heightLists, heights => {
      const meter = createTrackMeter();
      overHeights(heights).geometry.forEach((point, index) => {
        meter.add(point);
        expect(meter.figures()).toEqual(measureTrack(overHeights(heights.slice(0, index + 1))));
      });
    }),
    { seed: 4 },
  );
});
