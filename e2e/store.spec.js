import { SAMPLE_REGIONS } from '../dev/landscape/sampleContent.js';
import { downloadFreeRegion, findInStore } from './harness/installRegion.js';
import { expect, test } from './harness/test.js';

const FREE = 'Speichenfurter Land';
const PAID = 'Freilauftal';

/** Keeps matching requests waiting, until the function that it gives is called. */
async function holdRequests(page, urlPattern) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(urlPattern, route => released.then(() => route.continue()));
  return release;
}

async function expectTilesOf(phone, regionId) {
  await expect
    .poll(() => phone.controls.map.loadedTiles())
    .toContainEqual(expect.stringContaining(`/maps/${regionId}-`));
}

test('Acceptance check 2: a free region downloads and shows on the map', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await findInStore(phone, FREE);
  const releaseTours = await holdRequests(page, /regionIds=de-speichenfurt/);

  await phone.button(`Get ${FREE}`).click();
  await phone.button(`Download ${FREE}`).click();
  await expect(phone.text('100%')).toBeVisible();
  releaseTours();

  await phone.button(`Show ${FREE} on the map`).click();
  await expectTilesOf(phone, 'de-speichenfurt');
});

test('Acceptance check 3: with the yearly plan, "Download all" queues every region', async ({
  phone,
  page,
}) => {
  const regionCount = SAMPLE_REGIONS.length;
  // Tall enough for the list to render every row.
  await page.setViewportSize({ width: 390, height: 1800 });
  await phone.launch({ os: 'ios' });
  await phone.openTab('Store');
  const releaseParts = await holdRequests(page, /\.zip$/);

  await phone.button('Yearly plan, €29.99 a year').click();
  await phone.button('Download all').click();
  await phone.button(`Download ${regionCount} regions`).click();

  await expect(phone.text('Subscribed')).toHaveCount(regionCount);
  await expect(phone.text('0%')).toHaveCount(1);
  await expect(phone.text('Queued')).toHaveCount(regionCount - 1);
  releaseParts();
  await expect(phone.text('Downloaded')).toHaveCount(regionCount, { timeout: 90_000 });
});

test('Acceptance check 4: Restore brings a region bought on another device', async ({ phone }) => {
  await phone.launch();
  await findInStore(phone, PAID);
  await expect(phone.button(`Buy ${PAID} for €6.99`)).toBeVisible();
  await phone.controls.billing.grant('region.de_freilauf');

  await phone.button('Restore purchases').click();
  await expect(phone.text('Owned')).toBeVisible();

  await phone.button(`Download ${PAID}`).click();
  await expect(phone.text('Downloaded')).toBeVisible();
});

test('a deleted download stays deleted, and needs no second "Get"', async ({ phone }) => {
  await phone.launch();
  await downloadFreeRegion(phone, FREE);
  await phone.text('Downloaded').click();
  await phone.button('Delete download').click();
  await phone.button('Delete').click();
  await expect(phone.button(`Download ${FREE}`)).toBeVisible();

  await phone.relaunch();
  await findInStore(phone, FREE);
  await expect(phone.button(`Download ${FREE}`)).toBeVisible();
});

test('a region’s sheet closes when it shows the region on the map', async ({ phone }) => {
  await phone.launch();
  await downloadFreeRegion(phone, FREE);
  await phone.text('Downloaded').click();
  await phone.text('Show on map').click();
  await expect(phone.text('Delete download')).toBeHidden();
});

test('the filter field keeps the focus when nothing matches any more', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Store');
  await page.getByLabel('Find a region').pressSequentially('felgxx');
  await expect(phone.text('No region matches')).toBeVisible();
  await expect(page.getByLabel('Find a region')).toBeFocused();
});
