import { routeEndpoint } from '@radblatt/shared/api/route.js';
import { expect, it } from 'vitest';
import { createStraightLineRouter } from './straightLineRouter.js';

const from = [10, 47];
const to = [10, 47.1];
const routeService = createStraightLineRouter({ heightAt: (_lon, lat) => (lat > 47 ? 600 : 500) });

it('answers in the shape of POST /route, with the direct distance', async () => {
  const route = routeEndpoint.response.parse(await routeService.findRoute(from, to));
  expect(route.lengthKm).toBeCloseTo(11.12);
});

it('is halfway up at the middle of the line', async () => {
  const { geometry } = await routeService.findRoute(from, to);
  expect(geometry[(geometry.length - 1) / 2]).toEqual([10, expect.closeTo(47.05, 6), 550]);
});
