import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { importForTests } from '../../test/osmFixture.js';
import { buildSignpostedRoutes } from './buildSignpostedRoutes.js';

const at = (eastKm, northKm) => offsetPosition([10.3, 47.7], eastKm * 1000, northKm * 1000);
const REGION = { id: 'de-test', name: 'Testland', bbox: [...at(-1, -1), ...at(10, 11)] };

// The land rises by 10 m a kilometre to the north, and a ridge runs along 7 km east.
const heightAt = (lon, lat) =>
  500 + (lat - 47.7) * 1112 + (Math.abs(lon - at(7, 0)[0]) < 0.004 ? 150 : 0);

function draw(osm) {
  const cycleway = (from, to, tags) => ({
    type: 'way',
    ref: osm.way([from, to], { highway: 'cycleway', ...tags }),
  });
  const route = (tags, ...members) =>
    osm.relation(members, { type: 'route', route: 'bicycle', network: 'rcn', ...tags });

  osm.node(at(0.1, 0), { place: 'village', name: 'Unten' });
  osm.node(at(0.1, 5), { place: 'town', name: 'Mitten' });
  osm.node(at(0.1, 10), { place: 'village', name: 'Oben' });

  route(
    { name: 'Bergauf' },
    cycleway(at(0, 0), at(0, 6)),
    cycleway(at(0, 6), at(0, 10), { surface: 'gravel' }),
  );
  route({ name: 'Fernweg' }, cycleway(at(1, 6), at(1, 20)));
  route({ name: 'Lückenweg' }, cycleway(at(2, 0), at(2, 3)), cycleway(at(2, 5), at(2, 7)));
  route({ name: 'Mit Variante' }, cycleway(at(3, 0), at(3, 3)), {
    ...cycleway(at(3, 3), at(3, 9)),
    role: 'excursion',
  });
  route(
    { name: 'Dachroute' },
    { type: 'relation', ref: route({ ref: 'Etappe 1' }, cycleway(at(4, 0), at(4, 4))) },
  );
  route(
    { name: 'Tunnelweg' },
    cycleway(at(5, 0), at(6, 0)),
    cycleway(at(6, 0), at(8, 0), { tunnel: 'yes' }),
    cycleway(at(8, 0), at(9, 0)),
  );

  route({ ref: 'KU 12' }, cycleway(at(9, 5), at(9, 9)));

  const notATour = cycleway(at(5, 5), at(5, 9));
  route({ name: 'Knotenweg', 'network:type': 'node_network' }, notATour);
  route({ name: 'Alter Knotenweg', note: '12-34' }, notATour);
  route({ name: 'Geplanter Weg', state: 'proposed' }, notATour);
  route({ name: 'Radverkehrsnetz Testland' }, notATour);
}

describe('buildSignpostedRoutes', () => {
  const imported = importForTests({ draw, heightAt });
  let tours;
  const tour = name => tours.find(each => each.name === name);

  beforeAll(async () => {
    tours = await buildSignpostedRoutes({ ...imported, region: REGION });
  });

  it('measures a route along its members', () => {
    expect(tour('Bergauf').lengthKm).toBeCloseTo(10, 1);
  });

  it('takes the climb from the terrain', () => {
    expect(tour('Bergauf').ascentM).toBeCloseTo(100, -1);
  });

  it('describes the course and the surface in both languages', () => {
    expect(tour('Bergauf').descriptions).toEqual({
      de: 'Ausgeschilderte regionale Radroute von Unten nach Oben über Mitten. 60 % sind asphaltiert oder gepflastert, 100 % autofrei.',
      en: 'Signposted regional cycle route from Unten to Oben via Mitten. 60% is paved and 100% is car-free.',
    });
  });

  it('cuts a long route at the edge of the region', () => {
    expect(tour('Fernweg').lengthKm).toBeCloseTo(5, 1);
  });

  it('says that a cut route is a section', () => {
    expect(tour('Fernweg').descriptions.en).toContain(
      'This is the section in the region Testland.',
    );
  });

  it('does not measure a gap', () => {
    expect(tour('Lückenweg').lengthKm).toBeCloseTo(5, 1);
  });

  it('leaves out the members that are marked as an excursion', () => {
    expect(tour('Mit Variante').lengthKm).toBeCloseTo(3, 1);
  });

  it('gathers a route from its unnamed stages', () => {
    expect(tour('Dachroute').lengthKm).toBeCloseTo(4, 1);
  });

  it('calls a route without a name by its number', () => {
    expect(tours.map(each => each.name)).toContain('KU 12');
  });

  it('does not climb the hill over a tunnel', () => {
    expect(tour('Tunnelweg').ascentM).toBe(0);
  });

  it.each([
    'Etappe 1',
    'Knotenweg',
    'Alter Knotenweg',
    'Geplanter Weg',
    'Radverkehrsnetz Testland',
  ])('makes no tour of "%s"', name => {
    expect(tour(name)).toBeUndefined();
  });
});
