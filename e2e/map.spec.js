import { spotOf, toPosition } from '../dev/landscape/plan.js';
import { installRegion } from './harness/installRegion.js';
import { expect, test } from './harness/test.js';

const TOWN = toPosition(spotOf('Speichenfurt'));

/** The closest zoom level of which the cycle map and the open map have each drawn a tile. */
async function closestLevels(phone) {
  await phone.controls.map.settled();
  const tiles = await phone.controls.map.loadedTiles();
  const closestOf = addresses => Math.max(0, ...addresses.map(tile => tile.split('/').at(-3)));
  return {
    cycleMap: closestOf(tiles.filter(tile => !tile.startsWith('http'))),
    openMap: closestOf(tiles.filter(tile => tile.startsWith('http'))),
  };
}

test('Acceptance check 1: a fresh install with no network opens on an empty map', async ({
  phone,
  page,
}) => {
  await phone.launch({ isOnline: false });

  await expect(page.getByTestId('map')).toBeVisible();
  await expect(phone.text('Get regions')).toBeVisible();
  expect(await phone.controls.map.tileLayers()).toEqual([]);
  await expect(page.getByText(/sign.in|log.in/i)).toHaveCount(0);
});

test('Acceptance check 5: zooming in enlarges the cycle map, and "both" adds detail', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await installRegion(phone, 'Speichenfurter Land');

  await phone.map.lookAt(TOWN, 16.2);
  const levels = await closestLevels(phone);
  expect(levels.cycleMap).toBe(13);
  expect(levels.openMap).toBeLessThan(16);

  await phone.button('Map layers').click();
  await page.getByRole('radio', { name: 'Both' }).click();
  await phone.button('Done').click();
  await expect.poll(() => closestLevels(phone)).toEqual({ cycleMap: 13, openMap: 16 });
});

test('on a desktop, the preview’s airplane switch reaches the app in its frame', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(process.env.PREVIEW_URL);
  const app = page.frameLocator('iframe');

  await page.getByLabel('Airplane mode').check();
  await app.getByRole('tab', { name: 'Store' }).click();

  await expect(app.getByText('You are offline')).toBeVisible();
});
