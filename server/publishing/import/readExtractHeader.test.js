import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createScratchDir } from '../../test/scratchDir.js';
import { readExtractHeader } from './readExtractHeader.js';

// An empty extract as osmium writes it, with the box 10.1, 47.5, 10.6, 47.8 and 2 October 2018.
const EMPTY_PBF = Buffer.from(
  'AAAADQoJT1NNSGVhZGVyGF4QTxpaeJwBTwCw/woaCICUjqBLEICo+fxOGID40JHkAiCA7MPz4QIiDk9zbVNjaGVtYS1WMC42IgpEZW5zZU5vZGVzggENb3NtaXVtLzEuMTUuMIACxqPP3QUldx8k',
  'base64',
);

describe('readExtractHeader', () => {
  let scratch;
  beforeAll(async () => {
    scratch = await createScratchDir();
  });
  afterAll(() => scratch.remove());

  async function fileWith(name, content) {
    await writeFile(join(scratch.dir, name), content);
    return join(scratch.dir, name);
  }

  it('reads the box and the date of a PBF file', async () => {
    expect(await readExtractHeader(await fileWith('empty.osm.pbf', EMPTY_PBF))).toEqual({
      bbox: [10.1, 47.5, 10.6, 47.8],
      isDated: true,
      dataDate: '2018-10-02',
    });
  });

  it('falls back on the day that an undated file was written', async () => {
    const file = await fileWith('undated.osm', '<osm version="0.6"/>');
    await utimes(file, new Date(), new Date('2020-03-04T12:00:00Z'));

    expect(await readExtractHeader(file)).toEqual({
      bbox: null,
      isDated: false,
      dataDate: '2020-03-04',
    });
  });

  it('refuses an error page that was saved as an extract', async () => {
    const file = await fileWith('download.osm.pbf', '<html>404 Not Found</html>');

    await expect(readExtractHeader(file)).rejects.toThrow('download.osm.pbf is damaged');
  });
});
