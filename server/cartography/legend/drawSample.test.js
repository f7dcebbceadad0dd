import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { largestDifference } from '../test/pixels.js';
import { drawSample } from './drawSample.js';
import { LEGEND_FILE } from './legendFile.js';
import { SAMPLES_BY_SECTION } from './samples.js';

const entriesOf = sections => Object.assign({}, ...Object.values(sections));
const samples = entriesOf(SAMPLES_BY_SECTION);
const pictures = entriesOf(JSON.parse(await readFile(LEGEND_FILE, 'utf8')));
const pixelsOf = png => sharp(png).raw().toBuffer();

// Processors round the edges of a shape a little differently.
const TOLERANCE = 4;

describe('the legend in the app, which `npm run legend` redraws,', () => {
  it('has the entries of the samples', () => {
    expect(Object.keys(pictures)).toEqual(Object.keys(samples));
  });

  it.each(Object.keys(samples))('shows %s as the map draws it', async entry => {
    const shown = await pixelsOf(Buffer.from(pictures[entry].split(',')[1], 'base64'));
    const drawn = await pixelsOf(await drawSample(samples[entry]));
    expect(largestDifference(shown, drawn)).toBeLessThanOrEqual(TOLERANCE);
  });
});
