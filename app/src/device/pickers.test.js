import { launchApp } from '../../test/launchApp.js';

let controls;
let device;

beforeEach(async () => {
  const app = await launchApp();
  controls = app.controls;
  device = app.services.device;
});

const offeredUri = () => controls.pickers.offerFile({ name: 'Füssen #1.gpx', bytes: 'tour' });

test('a cancelled file chooser gives no file', async () => {
  expect(await device.pickers.pickFile()).toBeNull();
});

test('a cancelled photo picker gives no photo', async () => {
  expect(await device.pickers.pickPhoto()).toBeNull();
});

test('a file from another app can be read through its local copy', async () => {
  expect(await device.pickers.withLocalCopy(offeredUri(), device.files.readText)).toBe('tour');
});

test('the local copy is deleted even when reading it fails', async () => {
  const reading = device.pickers.withLocalCopy(offeredUri(), () =>
    Promise.reject(new Error('Bad file')),
  );
  await expect(reading).rejects.toThrow('Bad file');
  expect(controls.files.paths(device.files.cacheDir)).toEqual([]);
});

test('a file that cannot be copied is an error', async () => {
  await expect(
    device.pickers.withLocalCopy('file:///gone.gpx', device.files.readText),
  ).rejects.toThrow('No data');
});
