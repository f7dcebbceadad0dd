import { spotOf, toPosition } from '@radblatt/dev/landscape/plan.js';
import { writeGpx } from '@radblatt/shared/gpx/writeGpx.js';
import { importGpx } from './harness/importGpx.js';
import { downloadFreeRegion } from './harness/installRegion.js';
import { expect, test } from './harness/test.js';

const lineThrough = (...towns) => towns.map(town => [...toPosition(spotOf(town)), 700]);

function gpxThrough(...towns) {
  const track = { geometry: lineThrough(...towns), segmentStarts: [0] };
  return { name: 'valley.gpx', text: [...writeGpx({ name: 'Down the valley', track })].join('') };
}

// 4.7 km to Speichenfurt and 5.2 km from there.
const VALLEY_TOUR = gpxThrough('Felgenau', 'Speichenfurt', 'Nabenhausen');

async function openTourOffline(phone) {
  await phone.launch();
  await downloadFreeRegion(phone, 'Speichenfurter Land');
  await phone.controls.network.setOnline(false);
  await importGpx(phone, VALLEY_TOUR);
}

async function rideToSpeichenfurt(phone, page) {
  await openTourOffline(phone);
  await phone.controls.gps.moveTo(lineThrough('Felgenau')[0]);
  await phone.button('Ride this tour').click();
  await expect.poll(() => phone.controls.gps.isWatching()).toBe(true);
  await phone.controls.gps.ride({ along: lineThrough('Felgenau', 'Speichenfurt'), speedKmh: 30 });
  await expect(page.getByLabel(/^To go: 5\.[23] km$/)).toBeVisible();
}

test('Touring: a ride goes on where it was after a restart', async ({ phone, page }) => {
  await rideToSpeichenfurt(phone, page);
  await phone.relaunch();
  await expect(page.getByLabel(/^To go: 5\.[23] km$/)).toBeVisible();
});

test('Touring: straying from the line gives a notice and one vibration', async ({
  phone,
  page,
}) => {
  await rideToSpeichenfurt(phone, page);
  await phone.controls.gps.ride({ distanceM: 300, courseDeg: 0 });
  await expect(page.getByText(/^(29|30|31)0\sm back to the line$/)).toBeVisible();
  expect(await phone.controls.vibration.count()).toBe(1);
});

test('Touring: drinking water ahead is found offline', async ({ phone, page }) => {
  await openTourOffline(phone);
  await phone.text('Ahead').click();
  await page.getByRole('checkbox', { name: 'Drinking water' }).click();
  await page.getByTestId('stop-water').first().click();
  await expect(page.getByRole('img', { name: 'Drinking water' })).toBeVisible();
});

test('Touring: a tour splits into days that end at a bed', async ({ phone, page }) => {
  await openTourOffline(phone);
  await phone.text('Days').click();
  await phone.button('Split into 2 days').click();
  await expect(phone.text('Felgenau – Speichenfurt')).toBeVisible();
  await expect(page.getByText(/^(Radlerpension|Zeltplatz) Speichenfurt$/)).toBeVisible();
});

test('Touring: the map that a tour lacks is offered and downloaded', async ({ phone, page }) => {
  await phone.launch();
  await downloadFreeRegion(phone, 'Speichenfurter Land');
  await importGpx(phone, gpxThrough('Kettingen', 'Felgenau', 'Speichenfurt'));

  await page.getByText(/^No offline map for 3\.\d\skm$/).click();
  await phone.button('Get Kettinger Land').click();
  await phone.button('Download Kettinger Land').click();

  await expect(page.getByRole('dialog')).toContainText('The whole tour is on your offline maps');
});

test('Touring: a backup restores onto an empty install', async ({ phone, page }) => {
  const openBackup = async () => {
    await phone.openTab('Settings');
    await page.getByRole('button', { name: /^Back ?up/ }).click();
  };
  await phone.launch();
  await importGpx(phone, VALLEY_TOUR);
  await phone.button('Back').click();
  await openBackup();
  const download = page.waitForEvent('download');
  await phone.button('Create backup').click();
  const backupFile = await (await download).path();

  // Each platform has its own storage, so this is a second phone.
  await phone.launch({ os: 'ios' });
  await openBackup();
  const chooser = page.waitForEvent('filechooser');
  await phone.button('Choose backup file').click();
  await (await chooser).setFiles(backupFile);

  await expect(page.getByLabel('Tours: 1')).toBeVisible();
});
