import { expect, it } from 'vitest';
import { sketchGraph, toMetres, toPosition, way } from '../../test/sketch.js';
import { positionOfSpot } from '../graph/points.js';
import { createSnapper } from './snapper.js';

const road = way('0,0 1000,0 2000,0');

function snapBesideRoad(tap, ...otherWays) {
  const graph = sketchGraph([road, ...otherWays]);
  const { spot } = createSnapper(graph)(toPosition(tap));
  return toMetres(positionOfSpot(graph.points, spot));
}

it('snaps to the nearest point along a way, not to a junction', () => {
  expect(snapBesideRoad([330, 40])).toEqual([330, 0]);
});

it('reaches a way that is almost a kilometre off', () => {
  expect(snapBesideRoad([330, 950])).toEqual([330, 0]);
});

it('goes by the distance to a way, not to the box around it', () => {
  expect(snapBesideRoad([900, 100], way('0,0 0,900 1000,900'))).toEqual([900, 0]);
});

it('passes over a scrap of way that is cut off', () => {
  expect(snapBesideRoad([500, 100], way('450,100 550,100'))).toEqual([500, 0]);
});

it('passes over closed grounds with many kilometres of their own ways', () => {
  const country = way('2000,0 2000,-300000');
  const airfield = way('500,100 500,9000 600,9000 600,100');
  expect(snapBesideRoad([500, 90], country, airfield)).toEqual([500, 0]);
});

it('passes over a scrap of way on a real island too', () => {
  const country = way('2000,0 2000,-300000');
  const islandRoad = way('0,3000 9000,3000');
  const scrap = way('450,3100 550,3100');
  expect(snapBesideRoad([500, 3100], country, islandRoad, scrap)).toEqual([500, 3000]);
});

it('passes over a one-way road that there is no way back from', () => {
  const slipRoad = way('1000,0 1000,100 1200,100', { kind: 'primary', oneway: 1 });
  expect(snapBesideRoad([1150, 100], slipRoad)).toEqual([1150, 0]);
});

it('snaps to a real island, far from the network', () => {
  expect(snapBesideRoad([500, 3010], way('450,3000 550,3000'))).toEqual([500, 3000]);
});

it('does not snap into a tunnel', () => {
  expect(snapBesideRoad([1000, 200], way('1000,0 1000,900', { isTunnel: true }))).toEqual([
    1000, 0,
  ]);
});

it('does not snap onto a ferry in mid-water', () => {
  expect(snapBesideRoad([1000, 200], way('1000,0 1000,900', { kind: 'ferry' }))).toEqual([1000, 0]);
});

it('prefers the street to its pavement', () => {
  expect(snapBesideRoad([500, 7], way('0,0 0,8 1000,8', { access: 'push' }))).toEqual([500, 0]);
});

it('prefers a quiet way to the main road beside it', () => {
  expect(snapBesideRoad([500, 12], way('0,0 0,12 1000,12', { traffic: 'heavy' }))).toEqual([
    500, 0,
  ]);
});

it('snaps to a footpath that is clearly meant', () => {
  expect(snapBesideRoad([500, 95], way('0,0 0,100 1000,100', { access: 'push' }))).toEqual([
    500, 100,
  ]);
});
