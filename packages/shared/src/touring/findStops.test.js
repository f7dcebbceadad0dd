import { expect, test } from 'vitest';
import { createCourse } from './createCourse.js';
import { findStops } from './findStops.js';
import { indexCourse } from './indexCourse.js';
import { about, placeAt, trackThrough } from './test/tracks.js';

const STRAIGHT = trackThrough([0, 0], [10_000, 0]);

const stopsOn = (track, ...places) => findStops(indexCourse(createCourse(track)), places);
const typesOf = stops => stops.map(({ place }) => place.type);

test('a stop says how far along the tour and how far off it lies', () => {
  expect(stopsOn(STRAIGHT, placeAt('water', 4000, 120))).toMatchObject([
    { alongM: about(4000), offM: about(120, 1) },
  ]);
});

test('stops come in riding order, not by distance as the crow flies', () => {
  const horseshoe = trackThrough([0, 0], [8000, 0], [8000, 3000], [0, 3000]);
  const stops = stopsOn(horseshoe, placeAt('food', 0, 3000), placeAt('water', 7000));
  expect(typesOf(stops)).toEqual(['water', 'food']);
});

test('a campsite is worth a longer detour than a fountain', () => {
  const stops = stopsOn(STRAIGHT, placeAt('water', 4000, 1500), placeAt('campsite', 4000, 1500));
  expect(typesOf(stops)).toEqual(['campsite']);
});

test('a fountain passed out and back is there twice', () => {
  const stops = stopsOn(trackThrough([0, 0], [5000, 0], [0, 0]), placeAt('water', 1000, 10));
  expect(stops).toMatchObject([{ alongM: about(1000) }, { alongM: about(9000) }]);
});

test('a fountain shortly before the turning point is there on the way back too', () => {
  const stops = stopsOn(trackThrough([0, 0], [5000, 0], [0, 0]), placeAt('water', 4000, 10));
  expect(stops).toMatchObject([{ alongM: about(4000) }, { alongM: about(6000) }]);
});

test('a place inside a bend is there once, at its nearest', () => {
  const bend = trackThrough([0, 0], [1000, 0], [1000, 1000]);
  expect(stopsOn(bend, placeAt('food', 900, 200))).toMatchObject([{ offM: about(100) }]);
});

test('a place outside a corner is measured from the corner', () => {
  const bend = trackThrough([0, 0], [1000, 0], [1000, 1000]);
  expect(stopsOn(bend, placeAt('food', 1030, -40))).toMatchObject([{ offM: about(50, 1) }]);
});

test('a castle is not a stop', () => {
  expect(stopsOn(STRAIGHT, placeAt('castle', 4000))).toEqual([]);
});
