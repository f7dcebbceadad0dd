import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createScratchDir } from '@radblatt/server/test/scratchDir.js';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { writeSampleLandscape } from './writeSampleLandscape.js';

describe('the sample landscape', () => {
  let scratch;
  let osm;

  async function writeAndRead(folder) {
    const { osmFile } = await writeSampleLandscape(join(scratch.dir, folder));
    return readFile(osmFile);
  }

  beforeAll(async () => {
    scratch = await createScratchDir();
    osm = await writeAndRead('first');
  });
  afterAll(() => scratch.remove());

  it('is the same every time', async () => {
    expect(osm.equals(await writeAndRead('second'))).toBe(true);
  });

  it.each([
    ['a rail trail', 'railway', 'abandoned'],
    ['a ferry', 'route', 'ferry'],
    ['steps', 'highway', 'steps'],
    ['a bridge', 'bridge', 'yes'],
    ['a rough track', 'tracktype', 'grade4'],
    ['a numbered junction', 'rcn_ref', '24'],
  ])('has %s', (_, key, value) => {
    expect(osm.includes(`k="${key}" v="${value}"`)).toBe(true);
  });
});
