import { tileCorner } from '@radblatt/shared/geo/tiles.js';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { importForTests } from '../../test/osmFixture.js';
import { palette } from '../palette.js';
import { colourAt, largestDifference, looksLike } from '../test/pixels.js';
import { openCycleMap } from './openCycleMap.js';

// The border between two sheets runs down the middle of this block.
const BLOCK = { x: 4327, y: 2857, size: 2 };

/** The position at a pixel of the block. */
const at = (x, y) => tileCorner(BLOCK.x + x / 512, BLOCK.y + y / 512, 13);
const across = y => [at(0, y), at(1024, y)];
const strip = (top, bottom) => [...across(top), ...across(bottom).reverse(), at(0, top)];

function draw(osm) {
  osm.way(across(100), { highway: 'cycleway' });
  osm.way(across(160), { highway: 'unclassified' });
  osm.way(across(220), { highway: 'tertiary' });
  osm.way(across(280), { highway: 'primary', 'cycleway:left': 'track' });
  osm.way(across(340), { highway: 'motorway' });
  const signed = osm.way(across(420), { highway: 'cycleway' });
  osm.relation([{ type: 'way', ref: signed, role: '' }], {
    type: 'route',
    route: 'bicycle',
    network: 'ncn',
    ref: 'D9',
  });
  osm.node(at(200, 420), { rcn_ref: '52' });
  osm.node(at(512, 512), { place: 'town', name: 'Mittelstadt' });
  osm.node(at(800, 520), { tourism: 'camp_site' });
}

describe('the cycle map', () => {
  const imported = importForTests({
    draw,
    heightAt: (lon, lat) => 500 + 60 * Math.sin(lon * 80) * Math.cos(lat * 90),
    seaRings: [strip(900, 1000)],
  });
  const open = () =>
    openCycleMap({ databaseUrl: imported.databaseUrl, terrainDir: imported.terrain.dir });
  let pixels;
  beforeAll(async () => {
    pixels = await (await open()).drawBlock(BLOCK);
  });

  /** How many pixels of a row have a colour. */
  function countIn(y, colour) {
    const row = Array.from({ length: 1024 }, (_, x) => colourAt(pixels, [x, y]));
    return row.filter(channels => looksLike(channels, colour)).length;
  }

  it.each([
    ['a cycleway', 100, palette.traffic.none],
    ['a lane', 160, palette.traffic.light],
    ['a district road', 220, palette.traffic.moderate],
    ['a main road', 280, palette.traffic.heavy],
    ['a motorway', 340, palette.closed],
    ['the sea', 950, palette.water],
  ])('draws %s in its colour', (_name, y, colour) => {
    expect(countIn(y, colour)).toBeGreaterThan(900);
  });

  it.each([
    ['the shield of a route', 410, palette.shield.national],
    ['the ring of a numbered junction', 404, palette.shield.regional],
    ['the name of a town', 512, palette.ink],
    ['a campsite', 520, palette.service],
  ])('draws %s', (_name, y, colour) => {
    expect(countIn(y, colour)).toBeGreaterThan(3);
  });

  it('dots a roadside path on its own side of the road only', () => {
    expect(countIn(273, palette.traffic.none)).toBeGreaterThan(200);
    expect(countIn(286, palette.traffic.none)).toBe(0);
  });

  it('gives the same pixels each time', async () => {
    expect(pixels.equals(await (await open()).drawBlock(BLOCK))).toBe(true);
  });

  it('draws a tile alone as it does within a block, although a name lies across its corner', async () => {
    const alone = await (await open()).drawBlock({ x: BLOCK.x + 1, y: BLOCK.y + 1, size: 1 });
    const within = await sharp(pixels, { raw: { width: 1024, height: 1024, channels: 4 } })
      .extract({ left: 512, top: 512, width: 512, height: 512 })
      .raw()
      .toBuffer();
    expect(largestDifference(alone, within)).toBeLessThan(8);
  });
});
