import { readFile, rename } from 'node:fs/promises';
import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { tileAt, tileCoordinates } from '@radblatt/shared/geo/tiles.js';
import { PACKAGE_FILES, tilePath } from '@radblatt/shared/package/packageFormat.js';
import { strFromU8 } from 'fflate';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../../config/packageFile.js';
import { createCatalogueRepository } from '../../repositories/catalogueRepository.js';
import { importOsm } from '../../test/osmImport.js';
import { createScratchDatabase } from '../../test/scratchDatabase.js';
import { createScratchDir } from '../../test/scratchDir.js';
import { smallValley } from '../../test/smallValley.js';
import { unpackPackage } from '../../test/unpackPackage.js';
import { writeInto } from '../packages/writeInto.js';
import { withContentLock } from '../withContentLock.js';
import { publishRegions } from './publishRegions.js';

const VILLAGE = [10.305, 47.715, 10.325, 47.725];
const HALF_THE_VILLAGE = [10.305, 47.715, 10.315, 47.725];
const BOXES = {
  valley: [10.305, 47.71, 10.375, 47.73],
  west: [10.305, 47.715, 10.34, 47.725],
  // The data ends at 10.38° E.
  east: [10.34, 47.715, 10.5, 47.725],
  elsewhere: [11, 48, 11.1, 48.1],
};

const { url: databaseUrl, pool, drop } = await createScratchDatabase();
const { dir: storageDir, remove } = await createScratchDir();
afterAll(() => Promise.all([drop(), remove()]));
const catalogue = createCatalogueRepository(pool);
const importValley = () => importOsm({ databaseUrl, storageDir, ...smallValley() });

async function publish(boxes, { name = 'A region', ...options } = {}) {
  const regions = Object.entries(boxes).map(([id, bbox]) => ({
    id,
    name,
    country: 'DE',
    bbox,
    freeOffer: true,
  }));
  await writeInto(storageDir, 'regions.json', JSON.stringify(regions));
  const places = { databaseUrl, storageDir, contentDir: storageDir };
  return publishRegions({ ...places, workerCount: 1, report: () => {}, ...options });
}

const listed = async regionId => (await catalogue.listRegions()).find(({ id }) => id === regionId);

async function unpack(regionId) {
  return unpackPackage(await readFile(packageFile(storageDir, { regionId, version: 1 })));
}

const read = async (regionId, file) => file.decode(strFromU8((await unpack(regionId))[file.name]));

/** The RGBA values of `count` pixels, from a position eastwards. */
async function pixelsAt(regionId, position, { z = 13, count = 1 } = {}) {
  const tile = (await unpack(regionId))[tilePath(tileAt(position, z))];
  const [left, top] = tileCoordinates(position, z).map(value => Math.floor((value % 1) * 512));
  return sharp(tile).extract({ left, top, width: count, height: 1 }).ensureAlpha().raw().toBuffer();
}

const opacityAt = async (regionId, position, z) => (await pixelsAt(regionId, position, { z }))[3];

await importValley();
const firstRun = await publish(BOXES);

test('the catalogue lists only what is published', async () => {
  expect(await listed('elsewhere')).toBeUndefined();
});

test('a region with no data is reported', () => {
  expect(firstRun.withoutData).toEqual(['elsewhere']);
});

test('a region’s signposted routes are published with it', async () => {
  const tours = (await catalogue.listTourTexts('valley')).map(text => JSON.parse(text));
  expect(tours).toMatchObject([{ type: 'signposted', name: 'Talradweg', regionId: 'valley' }]);
});

describe('a package', () => {
  // Four native tiles meet inside the box, at 10.327° E and 47.7245° N.
  test('has the tiles under its box, at zooms 10 to 13', async () => {
    const tiles = Object.keys(await unpack('west')).filter(name => !name.endsWith('.json'));
    expect(tiles).toEqual([
      '10/541/357',
      '11/1082/714',
      '12/2165/1428',
      '13/4330/2856',
      '13/4330/2857',
      '13/4331/2856',
      '13/4331/2857',
    ]);
  });

  test('has tiles that are 512 px palette PNGs', async () => {
    const metadata = await sharp((await unpack('west'))['13/4330/2857']).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 512, height: 512, isPalette: true });
  });

  test.each([10, 13])('is transparent outside its box at zoom %i', async z => {
    expect(await opacityAt('west', [10.345, 47.72], z)).toBe(0);
  });

  test.each([10, 11, 12, 13])('meets its neighbour without a gap at zoom %i', async z => {
    const border = [10.34, 47.718];
    const opacities = [await opacityAt('west', border, z), await opacityAt('east', border, z)];
    expect(opacities).toContain(255);
  });

  test('shows the same picture as a region that overlaps it', async () => {
    const acrossTheVillage = regionId => pixelsAt(regionId, [10.307, 47.722], { count: 150 });
    const [one, other] = [await acrossTheVillage('west'), await acrossTheVillage('valley')];
    const differences = [...one].map((value, index) => Math.abs(value - other[index]));
    // Each tile picks its own palette.
    expect(Math.max(...differences)).toBeLessThan(24);
  });

  test('has a manifest', async () => {
    expect(await read('west', PACKAGE_FILES.manifest)).toMatchObject({
      formatVersion: 1,
      dataDate: '2026-05-01',
      attribution: '© OpenStreetMap contributors',
      drawnBbox: BOXES.west,
    });
  });

  test.each([
    ['places', { name: 'Talheim', type: 'village', folded: 'talheim' }],
    ['towns', { name: 'Talheim', lon: 10.312, lat: 47.722 }],
    ['services', { name: 'Café Süd', type: 'food' }],
  ])('has its %s', async (file, record) => {
    expect(await read('west', PACKAGE_FILES[file])).toMatchObject([record]);
  });
});

describe('a region that the data covers in part', () => {
  test('is transparent where the data ends', async () => {
    const opacities = [
      await opacityAt('east', [10.379, 47.72]),
      await opacityAt('east', [10.381, 47.72]),
    ];
    expect(opacities).toEqual([255, 0]);
  });

  test('is listed with the box that it has map for', async () => {
    expect((await listed('east')).drawnBbox).toEqual([10.34, 47.715, 10.38, 47.725]);
  });

  test('has its centre on drawn map', async () => {
    expect(bboxContains([10.34, 47.715, 10.38, 47.725], (await listed('east')).centre)).toBe(true);
  });
});

describe('publishing again', () => {
  test('keeps the version when the same data was imported anew', async () => {
    await importValley();
    await publish({ valley: BOXES.valley });
    expect((await listed('valley')).version).toBe(1);
  });

  test('renames a region without a new version', async () => {
    await publish({ west: BOXES.west }, { name: 'Westtal' });
    expect(await listed('west')).toMatchObject({ name: 'Westtal', version: 1 });
  });

  test('raises the version when the map has changed', async () => {
    await publish({ growing: HALF_THE_VILLAGE });
    await publish({ growing: VILLAGE });
    expect((await listed('growing')).version).toBe(2);
  });

  test('refuses an update that covers much less', async () => {
    const { refused } = await publish({ valley: VILLAGE });
    expect(refused).toEqual([
      {
        regionId: 'valley',
        reason: expect.stringContaining('cover 2 km², and version 1 covers 12 km²'),
      },
    ]);
  });

  test('shrinks a region when the editor forces it', async () => {
    await publish({ shrinking: VILLAGE });
    await publish({ shrinking: HALF_THE_VILLAGE }, { isForced: true });
    expect(await listed('shrinking')).toMatchObject({ bbox: HALF_THE_VILLAGE, version: 2 });
  });

  test('leaves the catalogue as it was if the run breaks off', async () => {
    const before = await catalogue.listRegions();
    function breakOffOnceDrawn(message) {
      if (message.includes('drew')) throw new Error('The power failed.');
    }
    const run = publish({ west: BOXES.valley }, { report: breakOffOnceDrawn });
    await expect(run).rejects.toThrow('The power failed.');
    expect(await catalogue.listRegions()).toEqual(before);
  });
});

test('land whose terrain is lost is refused, naming the tile', async () => {
  await rename(`${storageDir}/terrain`, `${storageDir}/lost`);
  onTestFinished(() => rename(`${storageDir}/lost`, `${storageDir}/terrain`));
  const { refused } = await publish({ flat: VILLAGE });
  expect(refused[0].reason).toContain('lacks N47E010.hgt');
});

test('an unknown region stops the run before it begins', async () => {
  const run = publish({ known: VILLAGE }, { regionIds: ['known', 'de-atlantis'] });
  await expect(run).rejects.toThrow('Unknown region: de-atlantis.');
  expect(await listed('known')).toBeUndefined();
});

test('only one run works on a database at a time', async () => {
  const second = withContentLock(pool, () => publish({ second: VILLAGE }));
  await expect(second).rejects.toThrow('Another import or publish is running');
});
