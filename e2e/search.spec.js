import { distanceM } from '@radblatt/shared/geo/distance.js';
import { spotOf, toPosition } from '../dev/landscape/plan.js';
import { installRegion } from './harness/installRegion.js';
import { expect, test } from './harness/test.js';

async function searchFor(phone, text) {
  await phone.button('Search places').click();
  await phone.field('Search places and tours').fill(text);
}

async function expectMapAt(phone, town) {
  const offM = async () =>
    distanceM((await phone.controls.map.camera()).centre, toPosition(spotOf(town)));
  await expect.poll(offM).toBeLessThan(1000);
}

test('a place typed without its umlaut is found, and the map goes there', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await searchFor(phone, 'Rueckenwinden');
  await page.getByRole('button', { name: /^Rückenwinden (Town|Village)/ }).click();
  await expectMapAt(phone, 'Rückenwinden');
});

test('offline, the places of a downloaded region are found', async ({ phone, page }) => {
  await phone.launch();
  await installRegion(phone, 'Speichenfurter Land');
  await phone.controls.network.setOnline(false);

  await searchFor(phone, 'sattelb');
  await expect(phone.text('Online search unavailable')).toBeVisible();
  await page.getByRole('button', { name: /^Sattelbach Village/ }).click();
  await expectMapAt(phone, 'Sattelbach');
});

test('on a tablet, the results are also pins on the map beside them', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await phone.launch();
  await phone.button('Search places').click();
  await page.getByRole('textbox').fill('Sattelbach');

  await expect
    .poll(() => phone.controls.map.pins())
    .toContainEqual(expect.objectContaining({ label: 'Sattelbach' }));
});
