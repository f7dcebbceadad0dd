import { trackThrough, withGaps } from '@radblatt/shared/touring/test/tracks.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { launchApp } from '../../../test/launchApp.js';
import { EAST_TOUR, storeTour } from '../../../test/touring.js';
import { saveItinerary, selectStoredItinerary } from '../companion/itinerariesSlice.js';
import { fitItinerary } from '../companion/itinerary.js';
import { listHighlights, saveHighlightStatement } from '../highlights/highlightRepository.js';
import { readPlanOutline, savePlanStatements } from '../planner/planRepository.js';
import { findTour, listTours, readTrack } from '../tours/tourQueries.js';
import { MANIFEST_FILE } from './backupFormat.js';
import { selectBackup } from './backupSlice.js';
import { chooseAndRestoreBackup, shareBackup } from './backupThunks.js';

const PHOTO = Uint8Array.from([255, 216, 255, 1, 2, 3]);
const CAFE = {
  id: 'cafe',
  title: 'Café "Süß" & <gut>',
  note: 'Plum cake',
  category: 'cafe',
  lon: 10.31,
  lat: 47.7,
  photoPath: 'photos/cake.jpg',
  createdAt: 1000,
  updatedAt: 1000,
};

const photoFile = (app, photoPath) => `${app.services.device.files.documentsDir}/${photoPath}`;
const tourNames = async app =>
  (await listTours(app.services.database, { type: 'own' })).map(({ name }) => name);

async function phoneWith({ tour, highlight } = {}) {
  const app = await launchApp();
  const cafe = { ...CAFE, ...highlight };
  await storeTour(app, tour);
  await app.services.database.batch([saveHighlightStatement(cafe)]);
  app.controls.files.write(photoFile(app, cafe.photoPath), PHOTO);
  return app;
}

async function backUp(app) {
  await app.store.dispatch(shareBackup());
  return app.controls.sharing.sharedFiles.at(-1).bytes;
}

async function restore(app, bytes) {
  app.controls.pickers.willPickFile({ name: 'backup.zip', bytes });
  await app.store.dispatch(chooseAndRestoreBackup());
  return selectBackup(app.store.getState());
}

async function moveToNewPhone(oldPhone) {
  const newPhone = await launchApp({ os: 'ios' });
  await restore(newPhone, await backUp(oldPhone));
  return newPhone;
}

function edited(bytes, name, edit) {
  const entries = unzipSync(bytes);
  return zipSync({ ...entries, [name]: strToU8(edit(strFromU8(entries[name]))) });
}

describe('on a new phone', () => {
  test('a recorded tour comes back with its gaps, heights and times', async () => {
    const line = withGaps(
      trackThrough([0, 0, 500], [400, 0, 520]),
      trackThrough([900, 0], [999, 0]),
    );
    const track = { ...line, times: line.geometry.map((_, index) => 1_700_000_000_000 + index) };
    const oldPhone = await phoneWith({ tour: { origin: 'recorded', durationS: 90, track } });
    const read = async ({ services: { database } }) => ({
      ...(await findTour(database, EAST_TOUR.id)),
      track: await readTrack(database, EAST_TOUR.id),
    });
    const { lengthKm, bbox: _bbox, sketch: _sketch, ...stored } = await read(oldPhone);

    expect(await read(await moveToNewPhone(oldPhone))).toMatchObject({
      ...stored,
      lengthKm: expect.closeTo(lengthKm, 4),
    });
  });

  test('a plan keeps its waypoints', async () => {
    const plan = {
      waypoints: [
        { position: [10.3, 47.7], name: 'Home', pointIndex: 0 },
        { position: [10.7, 47.7], name: null, pointIndex: 1500 },
      ],
      legs: [{ mode: 'routed', details: { signpostedShare: 0.5 } }],
    };
    const oldPhone = await phoneWith({ tour: { origin: 'planned' } });
    await oldPhone.services.database.batch(savePlanStatements(EAST_TOUR.id, plan));
    const { services } = await moveToNewPhone(oldPhone);
    expect(await readPlanOutline(services.database, EAST_TOUR.id)).toEqual(plan);
  });

  test('a tour keeps its days', async () => {
    const nights = [{ alongM: 13_000, bed: { type: 'campsite', name: null, offM: 80 } }];
    const oldPhone = await phoneWith();
    const tour = await findTour(oldPhone.services.database, EAST_TOUR.id);
    await oldPhone.store.dispatch(saveItinerary({ ...fitItinerary(null, tour), nights }));
    const { store } = await moveToNewPhone(oldPhone);
    expect(selectStoredItinerary(store.getState(), EAST_TOUR.id)).toMatchObject({ nights });
  });

  test('a highlight comes back as it was', async () => {
    const { services } = await moveToNewPhone(await phoneWith());
    expect(await listHighlights(services.database)).toEqual([CAFE]);
  });

  test('a photo comes back byte for byte', async () => {
    const newPhone = await moveToNewPhone(await phoneWith());
    expect(newPhone.controls.files.read(photoFile(newPhone, CAFE.photoPath))).toEqual(PHOTO);
  });
});

describe('merging', () => {
  test('restoring onto the same phone adds nothing', async () => {
    const app = await phoneWith();
    const { restored } = await restore(app, await backUp(app));
    expect(restored).toEqual({ added: 0, updated: 0, kept: 2 });
  });

  test('a newer edit in the backup wins', async () => {
    const app = await phoneWith();
    await restore(app, await backUp(await phoneWith({ tour: { name: 'Newer', updatedAt: 2000 } })));
    expect(await tourNames(app)).toEqual(['Newer']);
  });

  test('a newer edit on the phone wins', async () => {
    const app = await phoneWith({ tour: { name: 'Newer', updatedAt: 2000 } });
    await restore(app, await backUp(await phoneWith()));
    expect(await tourNames(app)).toEqual(['Newer']);
  });

  test('a photo that the newer edit replaced is removed', async () => {
    const app = await phoneWith();
    const highlight = { photoPath: 'photos/tart.jpg', updatedAt: 2000 };
    await restore(app, await backUp(await phoneWith({ highlight })));
    expect(app.controls.files.paths(photoFile(app, 'photos'))).toEqual([
      photoFile(app, 'photos/tart.jpg'),
    ]);
  });

  test('a full disk is named as the cause', async () => {
    const app = await launchApp();
    app.controls.sqlite.setDiskFull(true);
    expect((await restore(app, await backUp(await phoneWith()))).failure).toBe('diskFull');
  });
});

describe.each([
  ['a text file', 'notABackup', () => strToU8('Dear diary')],
  ['another zip', 'notABackup', () => zipSync({ 'letter.txt': strToU8('Hello') })],
  ['half a backup', 'notABackup', bytes => bytes.slice(0, bytes.length / 2)],
  [
    'a backup with one changed letter',
    'damaged',
    bytes => edited(bytes, 'highlights.json', text => text.replace('Plum', 'Plus')),
  ],
  [
    'a backup that lists a file outside its folder',
    'damaged',
    bytes => edited(bytes, MANIFEST_FILE, text => text.replace('photos/', 'photos/../photos/')),
  ],
  [
    'a backup from a newer format',
    'newerFormat',
    bytes => edited(bytes, MANIFEST_FILE, () => '{"formatVersion":2}'),
  ],
])('%s', (_, failure, spoil) => {
  async function restoreSpoiled() {
    const app = await launchApp();
    return { app, outcome: await restore(app, spoil(await backUp(await phoneWith()))) };
  }

  test(`is refused as ${failure}`, async () => {
    expect((await restoreSpoiled()).outcome.failure).toBe(failure);
  });

  test('changes nothing', async () => {
    const { app } = await restoreSpoiled();
    expect([...(await tourNames(app)), ...app.controls.files.paths()]).toEqual([]);
  });
});
