import { launchApp } from '../../../test/launchApp.js';
import { storedHighlights, storeHighlight } from '../../../test/tours.js';
import { deleteHighlight } from './highlightThunks.js';

let app;

beforeEach(async () => {
  app = await launchApp();
});

afterEach(() => jest.restoreAllMocks());

function pickPhoto(name) {
  app.controls.pickers.willPickPhoto({ name, bytes: name });
  return app.services.device.pickers.pickPhoto();
}

const keptPhotos = () =>
  app.controls.files.paths(`${app.services.device.files.documentsDir}/photos`);

test('an edit moves updatedAt and keeps createdAt', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await storeHighlight(app);
  clock.mockReturnValue(5000);
  await storeHighlight(app, { title: 'Café Speiche' });
  expect(await storedHighlights(app)).toMatchObject([{ createdAt: 1000, updatedAt: 5000 }]);
});

test.each([
  ['a blank title', { title: '  ' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
])('%s is refused', async (_, fields) => {
  await expect(storeHighlight(app, fields)).rejects.toThrow('highlights.errors');
});

test('a photo is copied into the app’s storage and named by a relative path', async () => {
  await storeHighlight(app, { photoFile: await pickPhoto('cake.PNG') });
  const [{ photoPath }] = await storedHighlights(app);
  expect(keptPhotos()).toEqual([`${app.services.device.files.documentsDir}/${photoPath}`]);
});

test('a new photo replaces the old file', async () => {
  await storeHighlight(app, { photoFile: await pickPhoto('cake.png') });
  await storeHighlight(app, { photoFile: await pickPhoto('view.jpg') });
  expect(keptPhotos()).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('an edit that keeps the photo keeps its file', async () => {
  await storeHighlight(app, { photoFile: await pickPhoto('cake.png') });
  const [photoFile] = keptPhotos();
  await storeHighlight(app, { title: 'Café Speiche', photoFile });
  expect(keptPhotos()).toEqual([photoFile]);
});

test('a save that fails keeps the old photo and not the new one', async () => {
  await storeHighlight(app, { photoFile: await pickPhoto('cake.png') });
  app.controls.sqlite.setDiskFull(true);
  await expect(storeHighlight(app, { photoFile: await pickPhoto('view.jpg') })).rejects.toThrow();
  expect(keptPhotos()).toEqual([expect.stringMatching(/\.png$/)]);
});

test('deleting a highlight removes its photo', async () => {
  await storeHighlight(app, { photoFile: await pickPhoto('cake.png') });
  await app.store.dispatch(deleteHighlight((await storedHighlights(app))[0]));
  expect(keptPhotos()).toEqual([]);
});
