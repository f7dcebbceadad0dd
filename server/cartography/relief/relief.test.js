import { METRES_PER_DEGREE } from '@radblatt/shared/geo/distance.js';
import { sum } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { palette } from '../palette.js';
import { channelsOf } from '../paper.js';
import { colourAt } from '../test/pixels.js';
import { traceContours } from './contours.js';
import { readHeightGrid } from './heightGrid.js';
import { drawHillshade } from './hillshade.js';

/** The grid of a 2.4 km square, whose heights are given by metres east and north of its centre. */
function gridOf(heightAtM) {
  const heightAt = (lon, lat) => heightAtM(lon * METRES_PER_DEGREE, lat * METRES_PER_DEGREE);
  return readHeightGrid({ heightAt }, [-64, -64, 64, 64]);
}

describe('contours', () => {
  const heightsOf = heightAtM => traceContours(gridOf(heightAtM)).map(line => line.heightM);
  const hill = (topM, slope) => (east, north) =>
    Math.max(470, topM - slope * Math.hypot(east, north));

  it('ring a hill every 20 m', () => {
    expect(heightsOf(hill(555, 0.05))).toEqual([480, 500, 520, 540]);
  });

  it('leave out the ring around a clump of trees', () => {
    expect(heightsOf(hill(500, 0.12))).toEqual([]);
  });

  it('thin to every 100 m on a very steep slope', () => {
    const heights = heightsOf(east => 2000 + 0.6 * east);
    expect(heights.filter(heightM => Math.abs(heightM - 2000) <= 100)).toEqual([1900, 2000, 2100]);
  });

  it('leave a plain alone that lies exactly at one of their heights', () => {
    expect(heightsOf(() => 500)).toEqual([]);
  });
});

describe('the hillshade', () => {
  const colourOf = async heightAtM => colourAt(await drawHillshade(gridOf(heightAtM)), [128, 128]);

  it('leaves flat land the colour of the paper', async () => {
    expect(await colourOf(() => 500)).toEqual(channelsOf(palette.paper));
  });

  it('is lit from the north-west', async () => {
    const facingSouthEast = await colourOf((east, north) => 0.2 * (north - east));
    const facingNorthWest = await colourOf((east, north) => 0.2 * (east - north));
    expect(sum(facingSouthEast)).toBeLessThan(sum(facingNorthWest) - 60);
  });
});
