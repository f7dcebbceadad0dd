import { describe, expect, it } from 'vitest';
import { importForTests } from '../../test/osmFixture.js';
import { readRegionPlaces, readRegionServices } from '../places/regionPlaces.js';
import { readImport } from './readImport.js';

const BOUNDS = [10.2, 47.6, 10.4, 47.8];

const ring = (west, south, east, north) => [
  [west, south],
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

function drawVillage(osm) {
  const track = osm.way(
    [
      [10.3, 47.7],
      [10.31, 47.7],
    ],
    { highway: 'track', tracktype: 'grade2', name: 'Feldweg' },
  );
  for (const network of ['lcn', 'ncn'])
    osm.relation([{ type: 'way', ref: track }], { route: 'bicycle', network });
  osm.way(
    [
      [10.3, 47.7],
      [10.3, 47.71],
    ],
    { highway: 'proposed', name: 'Umgehung' },
  );
  osm.way(
    [
      [10.35, 47.75],
      [10.6, 47.75],
    ],
    { highway: 'primary' },
  );
  osm.node([10.31, 47.7], { barrier: 'gate', access: 'private' });
  osm.node([10.3, 47.7], { rcn_ref: '42' });

  osm.node([10.305, 47.705], { place: 'village', name: 'Dorf' });
  osm.way(ring(10.29, 47.69, 10.32, 47.72), { place: 'village', name: 'Dorf im Tal' });
  osm.way(ring(10.33, 47.7, 10.332, 47.702), {
    amenity: 'cafe',
    name: 'Café',
    opening_hours: '24/7',
  });
}

async function isCovered(pool, [lon, lat]) {
  const { rows } = await pool.query(
    'SELECT ST_Covers(coverage, ST_Transform(ST_Point($1, $2, 4326), 3857)) AS covers FROM geo.import',
    [lon, lat],
  );
  return rows[0].covers;
}

describe('an import', () => {
  const imported = importForTests({ draw: drawVillage, bounds: BOUNDS, heightAt: () => 640 });
  const select = async sql => (await imported.pool.query(sql)).rows;

  it('stores what a way means', async () => {
    expect(
      await select(`SELECT kind, access, surface, traffic FROM geo.ways WHERE name = 'Feldweg'`),
    ).toEqual([{ kind: 'track', access: 'ride', surface: 'firm', traffic: 'none' }]);
  });

  it('gives a way the highest of its signed routes', async () => {
    expect(await select(`SELECT network FROM geo.ways WHERE name = 'Feldweg'`)).toEqual([
      { network: 'national' },
    ]);
  });

  it('leaves out a road that is only planned', async () => {
    expect(await select(`SELECT FROM geo.ways WHERE name = 'Umgehung'`)).toEqual([]);
  });

  it('stores whether a bicycle gets past a barrier', async () => {
    expect(await select('SELECT access FROM geo.barriers')).toEqual([{ access: 'none' }]);
  });

  it('stores numbered junctions', async () => {
    expect(await select('SELECT ref FROM geo.junctions')).toEqual([{ ref: '42' }]);
  });

  it('lists a village that is both a node and an area once', async () => {
    expect(await readRegionPlaces(imported.pool, BOUNDS)).toMatchObject([
      { name: 'Dorf', lon: 10.305, lat: 47.705 },
    ]);
  });

  it('puts a service that is mapped as an area at its middle', async () => {
    expect(await readRegionServices(imported.pool, BOUNDS)).toEqual([
      { type: 'food', name: 'Café', openingHours: '24/7', lon: 10.331, lat: 47.701 },
    ]);
  });

  it('takes the date from the extract', async () => {
    expect(await readImport(imported.pool)).toMatchObject({ dataDate: '2026-05-01' });
  });

  it('keeps its own copy of the terrain', () => {
    expect(imported.terrain.heightAt(10.3, 47.7)).toBe(640);
  });

  it('does not count a road that runs on past the cut as covered land', async () => {
    expect(await isCovered(imported.pool, [10.5, 47.751])).toBe(false);
  });
});

describe('an import of a coast, with no box', () => {
  const imported = importForTests({
    draw: osm =>
      osm.way(
        [
          [8.505, 53.505],
          [8.505, 53.955],
          [8.905, 53.955],
        ],
        { highway: 'cycleway' },
      ),
    seaRings: [ring(8, 53.972, 9, 55), ring(-30, 20, -29, 21)],
  });

  it('covers the land along its ways', async () => {
    expect(await isCovered(imported.pool, [8.506, 53.7])).toBe(true);
  });

  it('does not cover the empty corner of its extent', async () => {
    expect(await isCovered(imported.pool, [8.85, 53.55])).toBe(false);
  });

  it('covers the sea off the coast, which needs no terrain', async () => {
    expect(await isCovered(imported.pool, [8.7, 54.05])).toBe(true);
  });

  it('covers the pathless shore between the last way and the sea', async () => {
    expect(await isCovered(imported.pool, [8.7, 53.966])).toBe(true);
  });

  it('keeps only the sea near the data', async () => {
    expect((await imported.pool.query('SELECT FROM geo.sea')).rowCount).toBe(1);
  });
});

describe('an import with water polygons in Mercator', () => {
  const imported = importForTests({
    draw: osm =>
      osm.way(
        [
          [8.505, 53.955],
          [8.605, 53.955],
        ],
        { highway: 'cycleway' },
      ),
    // From about 8.1° to 9° east, and from 54° to 54.7° north.
    seaRings: [ring(900_000, 7_170_000, 1_000_000, 7_300_000)],
  });

  it('puts the sea in the right place', async () => {
    expect(await isCovered(imported.pool, [8.55, 54.05])).toBe(true);
  });
});
