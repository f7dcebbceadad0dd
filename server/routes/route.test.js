import { routeEndpoint } from '@radblatt/shared/api/route.js';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createRouteRepository } from '../repositories/routeRepository.js';
import { createRouteService } from '../services/routeService.js';
import { importOsm } from '../test/osmImport.js';
import { createScratchDatabase } from '../test/scratchDatabase.js';
import { createScratchDir } from '../test/scratchDir.js';
import { serveRouter } from '../test/serveRouter.js';
import { createRouteRouter } from './route.js';

// From south to north, each 0.01° (1.112 km) on and 20 m higher.
const VILLAGE = [10.3, 47.7];
const FARM = [10.3, 47.71];
const LANDING = [10.3, 47.72];
const OTHER_BANK = [10.3, 47.73];
const GATE = [10.3, 47.69];
const ESTATE = [10.3, 47.66];

function drawValley(osm) {
  osm.node(GATE, { barrier: 'gate', access: 'private' });
  osm.way([ESTATE, GATE, VILLAGE, FARM], { highway: 'tertiary' });
  const track = osm.way([FARM, LANDING], { highway: 'track', surface: 'compacted' });
  osm.relation([{ type: 'way', ref: track, role: '' }], {
    type: 'route',
    route: 'bicycle',
    network: 'rcn',
  });
  osm.way([LANDING, OTHER_BANK], { route: 'ferry' });
  osm.way([OTHER_BANK, [10.3, 47.74]], { highway: 'residential' });
  osm.way([ESTATE, [10.31, 47.68], VILLAGE], { highway: 'motorway' });
}

let database;
let storage;
let routeService;

function importLandscape(draw) {
  return importOsm({
    databaseUrl: database.url,
    storageDir: storage.dir,
    bounds: [10.25, 47.65, 10.35, 47.75],
    heightAt: (_lon, lat) => 500 + 2000 * (lat - VILLAGE[1]),
    draw,
  });
}

function postRoute(body, service = routeService) {
  const app = serveRouter(createRouteRouter({ routeService: service }));
  return supertest(app).post('/route').send(body);
}

beforeAll(async () => {
  [database, storage] = await Promise.all([createScratchDatabase(), createScratchDir()]);
  await importLandscape(drawValley);
  routeService = createRouteService({ routeRepository: createRouteRepository(database.pool) });
  await routeService.refresh();
});

afterAll(() => Promise.all([database.drop(), storage.remove()]));

describe('a route', () => {
  let route;

  beforeAll(async () => {
    route = (await postRoute({ from: VILLAGE, to: OTHER_BANK }).expect(200)).body;
  });

  it('has the shape that the app expects', () => {
    expect(routeEndpoint.response.parse(route)).toEqual(route);
  });

  it('runs from start to destination at the heights of the terrain', () => {
    expect([route.geometry[0], route.geometry.at(-1)]).toEqual([
      [...VILLAGE, 500],
      [...OTHER_BANK, 560],
    ]);
  });

  it('is as long as its ways', () => {
    expect(route.lengthKm).toBeCloseTo(3.336);
  });

  it('tells what the ways are like', () => {
    expect(route).toMatchObject({
      surfaceKm: { paved: 1.112, firm: 1.112, unknown: 1.112 },
      trafficKm: { moderate: 1.112, carFree: 2.224 },
      signpostedShare: 0.333,
    });
  });

  it('warns of the ferry', () => {
    expect(route.warnings).toEqual([
      { kind: 'ferry', startKm: 2.224, lengthKm: 1.112, position: LANDING },
    ]);
  });
});

it.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])('encodes a route for a client that accepts %s', async (accepted, encoding) => {
  const { headers, body } = await postRoute({ from: VILLAGE, to: FARM }).set(
    'Accept-Encoding',
    accepted,
  );
  expect([headers['content-encoding'], body.surfaceKm.paved]).toEqual([encoding, 1.112]);
});

describe('refusals', () => {
  it.each([
    ['TOO_FAR_FROM_WAY', 'in the wilds', [10.34, 47.74]],
    ['OUTSIDE_MAP', 'in Paris', [2.35, 48.85]],
    ['OUTSIDE_MAP', 'at the pole', [0, 90]],
    ['NO_CONNECTION', 'behind a private gate and a motorway', ESTATE],
  ])('answers %s for a destination %s', async (code, _where, to) => {
    const { status, body } = await postRoute({ from: VILLAGE, to });
    expect({ status, code: body.code }).toEqual({ status: 422, code });
  });

  it('names a field that is no position', async () => {
    const { body } = await postRoute({ from: VILLAGE, to: [10.3, 147.7] }).expect(400);
    expect(body.error).toMatch(/^to/);
  });

  it('is unavailable before the first import', async () => {
    const routeRepository = createRouteRepository(database.pool, 'not_imported');
    const { status, body } = await postRoute(
      { from: VILLAGE, to: FARM },
      createRouteService({ routeRepository }),
    );
    expect({ status, code: body.code }).toEqual({ status: 503, code: 'ROUTING_UNAVAILABLE' });
  });
});

describe('refreshing', () => {
  it('loads an import only once', async () => {
    const routeRepository = createRouteRepository(database.pool);
    const loadGraph = vi.spyOn(routeRepository, 'loadGraph');
    const service = createRouteService({ routeRepository });

    await Promise.all([service.refresh(), service.refresh()]);
    await service.refresh();

    expect(loadGraph).toHaveBeenCalledTimes(1);
  });

  it('picks up a new import', async () => {
    const service = createRouteService({ routeRepository: createRouteRepository(database.pool) });
    await service.refresh();

    await importLandscape(osm => osm.way([ESTATE, VILLAGE], { highway: 'cycleway' }));
    await service.refresh();

    expect((await service.findRoute(VILLAGE, ESTATE)).lengthKm).toBeCloseTo(4.448);
  });

  it('looks for a new import before it calls a position too far from any way', async () => {
    const service = createRouteService({ routeRepository: createRouteRepository(database.pool) });
    await service.refresh();
    const hamlet = [10.34, 47.7];

    await importLandscape(osm => osm.way([VILLAGE, hamlet], { highway: 'cycleway' }));

    expect((await service.findRoute(VILLAGE, hamlet)).lengthKm).toBeCloseTo(2.993);
  });
});
