import { distanceM } from '@radblatt/shared/geo/distance.js';
import { gpxText, latitudes, pointsAt, trackText } from '@radblatt/shared/gpx/test/gpxText.js';
import { chooseGpx, importGpx } from './harness/importGpx.js';
import { installRegion } from './harness/installRegion.js';
import { expect, test } from './harness/test.js';

// 999 steps of 11.1195 m are 11.108 km.
const THOUSAND_POINTS = {
  name: 'north.gpx',
  text: gpxText(trackText(pointsAt(latitudes(1000)), 'Due north')),
};

const lengthFigure = (page, km) => page.getByLabel(`Length: ${km} km`).filter({ visible: true });

test('Acceptance check 10: a GPX file is previewed and saved with its length, and a text file is refused', async ({
  phone,
  page,
}) => {
  await phone.launch();

  await chooseGpx(phone, THOUSAND_POINTS);
  await expect(lengthFigure(page, '11.1')).toBeVisible();

  await phone.button('Save tour').click();
  await expect(phone.button('Export GPX')).toBeVisible();
  await phone.button('Back').click();
  await expect(page.getByRole('button', { name: /^Due north, 11\.1\skm/ })).toBeVisible();

  await chooseGpx(phone, { name: 'list.txt', text: 'Milk, bread, inner tubes' });
  await expect(phone.text('No track found')).toBeVisible();
});

test('an exported tour imports again with its name and length', async ({ phone, page }) => {
  await phone.launch({ os: 'ios' });
  await importGpx(phone, THOUSAND_POINTS);
  await phone.button('Rename').click();
  await phone.field('Name').fill('<Füssen> & zurück');
  await phone.button('Save').click();

  const download = page.waitForEvent('download');
  await phone.button('Export GPX').click();
  const exported = await (await download).path();

  await phone.button('Back').click();
  const chooser = page.waitForEvent('filechooser');
  await phone.button('Import GPX').click();
  await (await chooser).setFiles(exported);

  await expect(page.getByRole('heading', { name: '<Füssen> & zurück' })).toBeVisible();
  await expect(lengthFigure(page, '11.1')).toBeVisible();
});

test.describe('offline, a signposted route', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.launch();
    await installRegion(phone, 'Speichenfurter Land');
    await phone.controls.network.setOnline(false);
    await phone.relaunch();
    await phone.openTab('Tours');
    await page.getByRole('tab', { name: 'Signposted routes' }).click();
    await page.getByRole('button', { name: /^Alte Freilaufbahn,/ }).click();
  });

  test('is marked at its end by a drag to the end of its profile', async ({ phone, page }) => {
    const chart = page.getByTestId('elevation-chart');
    await chart.hover();
    const { x, y, width, height } = await chart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width - 0.5, y + height / 2, { steps: 5 });
    await page.mouse.up();

    await expect(async () => {
      const pins = await phone.controls.map.pins();
      const [mark, end] = ['Marked spot', 'Finish'].map(label =>
        pins.find(pin => pin.label === label),
      );
      expect(distanceM(mark.position, end.position)).toBeLessThan(1);
    }).toPass();
  });

  test('opens its sheet when it is tapped on the map', async ({ phone, page }) => {
    await phone.button('Show on map').click();
    await expect(page.getByRole('img', { name: 'Start' })).toBeVisible();
    const { positions } = (await phone.controls.map.lines()).find(
      line => line.testID === 'tour-line',
    );
    const onRoute = positions[Math.floor(positions.length / 2)];
    await phone.button('Hide from map').click();

    await phone.map.lookAt(onRoute, 15);
    await phone.map.tap(onRoute);

    await expect(page.getByRole('dialog')).toContainText('Alte Freilaufbahn');
  });
});
