import { expect, test } from './harness/test.js';

async function startFirstRecording(phone) {
  await phone.button('Record').click();
  await expect(phone.text('Recording uses a lot of battery')).toBeVisible();
  await phone.button('Start recording').click();
  await phone.button('Allow in background').click();
  await phone.button('Pause').waitFor();
}

const headingOf = phone => async () => Math.round((await phone.controls.map.camera()).heading);

test('Acceptance check 6: heading-up turns the map so that east points up', async ({ phone }) => {
  await phone.launch();
  await phone.controls.gps.startRide({ courseDeg: 90, speedKmh: 15 });

  await phone.button('Turn the map to my direction').click();

  await expect.poll(headingOf(phone)).toBe(90);
});

test('Acceptance check 9: after the battery warning, a 2 km ride is saved as 2.0 km', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await startFirstRecording(phone);

  await phone.controls.gps.ride({ distanceM: 2000 });
  await phone.button('Stop').click();
  await page.getByRole('dialog').getByRole('textbox').fill('First ride');
  await phone.button('Save').click();

  await expect(phone.text('First ride')).toBeVisible();
  await expect(page.getByLabel(/: 2\.0 km$/)).toBeVisible();
});

test('Acceptance check 12: without the permission, Record explains and records nothing', async ({
  phone,
}) => {
  await phone.launch();
  await phone.controls.permissions.setLocation('denied');

  await phone.button('Record').click();

  await expect(phone.text('Radblatt needs your location')).toBeVisible();
  await phone.button('Open settings').click();
  expect(await phone.controls.permissions.settingsOpenCount()).toBe(1);
  await phone.button('Not now').click();
  await expect(phone.button('Record')).toBeVisible();
  await expect(phone.button('Stop')).toHaveCount(0);
});

test('A ride comes back paused after the app was killed', async ({ phone, page }) => {
  await phone.launch({ os: 'ios' });
  await startFirstRecording(phone);
  await phone.controls.gps.ride({ distanceM: 1500 });

  await phone.relaunch();

  await expect(phone.button('Resume')).toBeVisible();
  await expect(page.getByLabel('Distance: 1.5 km')).toBeVisible();
});
