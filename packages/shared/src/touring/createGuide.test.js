import { expect, test } from 'vitest';
import { createGuide } from './createGuide.js';
import { reverseTrack } from './reverseTrack.js';
import { about, trackThrough, withGaps } from './test/tracks.js';

// Flat for 2 km, up 100 m over 2 km, flat for 1 km.
const HILL = trackThrough([0, 0, 500], [2000, 0, 500], [4000, 0, 600], [5000, 0, 600]);

const outlook = (track, alongM) => createGuide(track).outlookAt(alongM);

test('halfway up, half of the climb is still to go', () => {
  expect(outlook(HILL, 3000)).toMatchObject({ toGoM: about(2000), ascentToGoM: about(50, 4) });
});

test('the next climb has its distance, length and gradient', () => {
  expect(outlook(HILL, 500).nextClimb).toEqual({
    aheadM: about(1500, 100),
    lengthM: about(2000, 100),
    gradient: expect.closeTo(0.05, 2),
  });
});

test('a climb under way counts what is left of it', () => {
  expect(outlook(HILL, 3500).nextClimb).toMatchObject({ aheadM: 0, lengthM: about(500, 100) });
});

test('ridden the other way, the hill is no climb', () => {
  expect(outlook(reverseTrack(HILL), 0)).toMatchObject({ ascentToGoM: 0, nextClimb: null });
});

test('a short level stretch does not split a climb', () => {
  const track = trackThrough([0, 0, 500], [1000, 0, 560], [1200, 0, 560], [2200, 0, 620]);
  expect(outlook(track, 0).nextClimb.lengthM).toEqual(about(2200, 100));
});

test('a bridge’s ramp is no climb', () => {
  const track = trackThrough([0, 0, 500], [200, 0, 512], [400, 0, 500]);
  expect(outlook(track, 0).nextClimb).toBeNull();
});

test('height gained in a gap is no climb', () => {
  const valley = trackThrough([0, 0, 500], [1000, 0, 500]);
  const plateau = trackThrough([5000, 0, 900], [6000, 0, 900]);
  expect(outlook(withGaps(valley, plateau), 0)).toMatchObject({ ascentToGoM: 0, nextClimb: null });
});

test('without heights the climb to go is unknown', () => {
  expect(outlook(trackThrough([0, 0], [1000, 0]), 0).ascentToGoM).toBeNull();
});

test('the last few metres count as arrived', () => {
  expect(outlook(HILL, 4980).hasArrived).toBe(true);
});

test('a rail trail’s long, gentle rise is a climb', () => {
  const track = trackThrough([0, 0, 700], [10_000, 0, 880]);
  expect(outlook(track, 0).nextClimb.lengthM).toEqual(about(10_000, 100));
});

test('a ramp after a gentle rise keeps its own gradient', () => {
  const track = trackThrough([0, 0, 700], [5000, 0, 790], [6000, 0, 890]);
  expect(outlook(track, 5100).nextClimb.gradient).toBeCloseTo(0.1, 1);
});
