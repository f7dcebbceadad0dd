import { createRouteRouter } from '@radblatt/server/routes/route.js';
import { serveRouter } from '@radblatt/server/test/serveRouter.js';
import { routeEndpoint } from '@radblatt/shared/api/route.js';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createStraightLineRouter } from './straightLineRouter.js';

const from = [10, 47];
const to = [10, 47.1];
const routeService = createStraightLineRouter({ heightAt: (_lon, lat) => (lat > 47 ? 600 : 500) });

it('answers POST /route in place of the real service', async () => {
  const app = serveRouter(createRouteRouter({ routeService }));
  const { body } = await supertest(app).post('/route').send({ from, to });
  expect(routeEndpoint.response.parse(body).lengthKm).toBeCloseTo(11.12);
});

it('is halfway up at the middle of the line', async () => {
  const { geometry } = await routeService.findRoute(from, to);
  expect(geometry[(geometry.length - 1) / 2]).toEqual([10, expect.closeTo(47.05, 6), 550]);
});
