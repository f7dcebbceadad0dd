import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { writeGpx } from '@radblatt/shared/gpx/writeGpx.js';
import { durationOf } from '@radblatt/shared/track/duration.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import {
  killAndRelaunch,
  launchRecording,
  recordingOf,
  ride,
  settle,
} from '../../../test/recording.js';
import { findTour, listTours, readTrack } from '../tours/tourQueries.js';
import { durationSAt } from './recordingSlice.js';
import {
  beginRecording,
  discardRecording,
  pauseRecording,
  resumeRecording,
  saveRecording,
} from './recordingThunks.js';

const lengthKmOf = app => recordingOf(app).ride.lengthKm;
const ownTours = app => listTours(app.services.database, { type: 'own' });
const figuresOf = ({ lengthKm, ascentM, descentM }) => ({ lengthKm, ascentM, descentM });

async function launchAfterTwoKm() {
  const app = await launchRecording();
  await ride(app, { distanceM: 1200, climbM: 83 });
  await ride(app, { distanceM: 800, climbM: -31, courseDeg: 10 });
  app.store.dispatch(pauseRecording());
  await settle();
  return app;
}

async function savedTrack(app) {
  return readTrack(app.services.database, await app.store.dispatch(saveRecording('Ride')));
}

describe('pausing', () => {
  test('2 km, a pause, 30 km by train and 2 km make 4 km in two segments', async () => {
    const app = await launchAfterTwoKm();
    await ride(app, { distanceM: 30_000, speedKmh: 60 });
    await app.store.dispatch(resumeRecording());
    await ride(app, { distanceM: 2000 });

    const track = await savedTrack(app);

    expect(measureTrack(track).lengthKm).toBeCloseTo(4, 2);
    expect(track.segmentStarts).toHaveLength(2);
  });

  test('the time of a pause does not count', async () => {
    const app = await launchRecording();
    const { startedAt } = recordingOf(app);
    const now = jest.spyOn(Date, 'now').mockReturnValue(startedAt + 60_000);
    app.store.dispatch(pauseRecording());
    now.mockReturnValue(startedAt + 600_000);
    await app.store.dispatch(resumeRecording());
    now.mockReturnValue(startedAt + 630_000);
    app.store.dispatch(pauseRecording());
    now.mockRestore();

    expect(recordingOf(app).clock.elapsedMs).toBe(90_000);
  });

  test('starting again does not replace a paused ride', async () => {
    const app = await launchAfterTwoKm();
    await app.store.dispatch(beginRecording());
    expect(lengthKmOf(app)).toBeCloseTo(2, 2);
  });
});

describe('saving', () => {
  test('the tour has the figures that were shown live', async () => {
    const app = await launchAfterTwoKm();
    const live = figuresOf(recordingOf(app).ride);

    const tourId = await app.store.dispatch(saveRecording('Ride'));

    expect(await findTour(app.services.database, tourId)).toMatchObject(live);
  });

  test('exported and read again, it still has them', async () => {
    const app = await launchAfterTwoKm();
    const live = figuresOf(recordingOf(app).ride);

    const gpx = [...writeGpx({ name: 'Ride', track: await savedTrack(app) })].join('');
    const { track } = await readGpx(Uint8Array.from(Buffer.from(gpx)));

    expect(measureTrack(track)).toEqual(live);
  });

  test("its points' times give the duration that was shown live", async () => {
    const app = await launchAfterTwoKm();
    const liveS = durationSAt(recordingOf(app), Date.now());
    expect(durationOf(await savedTrack(app))).toBe(liveS);
  });

  test('a failed save leaves the ride paused and whole', async () => {
    const app = await launchAfterTwoKm();
    app.controls.sqlite.setDiskFull(true);

    await expect(app.store.dispatch(saveRecording('Ride'))).rejects.toThrow('disk is full');

    expect(recordingOf(app)).toMatchObject({
      status: 'paused',
      ride: { lengthKm: expect.closeTo(2, 2) },
    });
  });

  test('leaving the app during the save does not bring the recording back', async () => {
    const app = await launchAfterTwoKm();
    const saving = app.store.dispatch(saveRecording('Ride'));
    app.controls.lifecycle.setForeground(false);
    await saving;

    expect(recordingOf(await killAndRelaunch(app)).status).toBe('idle');
  });

  test('the next recording starts from nothing', async () => {
    const app = await launchAfterTwoKm();
    await savedTrack(app);
    await app.store.dispatch(beginRecording());
    await ride(app, { distanceM: 500 });

    expect(lengthKmOf(app)).toBeCloseTo(0.5, 2);
  });

  test('a discarded ride does not come back', async () => {
    const app = await launchAfterTwoKm();
    await app.store.dispatch(discardRecording());
    expect(recordingOf(await killAndRelaunch(app)).status).toBe('idle');
  });
});

describe('after a crash', () => {
  test('the ride comes back paused', async () => {
    const app = await launchRecording();
    await ride(app, { distanceM: 500 });
    expect(recordingOf(await killAndRelaunch(app)).status).toBe('paused');
  });

  test('a paused ride comes back point for point', async () => {
    const app = await launchAfterTwoKm();
    expect(recordingOf(await killAndRelaunch(app)).ride).toEqual(recordingOf(app).ride);
  });

  test('the way to where recording goes on is not counted', async () => {
    const app = await killAndRelaunch(await launchAfterTwoKm());
    await ride(app, { distanceM: 700 });
    await app.store.dispatch(resumeRecording());
    await ride(app, { distanceM: 1000 });

    expect(lengthKmOf(app)).toBeCloseTo(3, 2);
  });

  test.each([20, 21, 22, 23, 24, 25])('%i s into a ride, at most 10 s are lost', async seconds => {
    const app = await launchRecording();
    for (let second = 0; second < seconds; second++) {
      await settle();
      app.controls.gps.moveTo([10.3, 47.7 + second * 0.000045], { speedKmh: 18 });
    }

    const lostKm = lengthKmOf(app) - lengthKmOf(await killAndRelaunch(app));

    expect(lostKm).toBeLessThanOrEqual(0.05);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 20])(
    '%i statements into saving, the ride exists exactly once',
    async statementCount => {
      const app = await launchAfterTwoKm();
      app.controls.sqlite.dieAfter(statementCount);
      const batch = jest.spyOn(app.services.database, 'batch');
      app.store.dispatch(saveRecording('Ride'));
      while (batch.mock.calls.length === 0) await settle();
      await settle();

      const relaunched = await killAndRelaunch(app);

      const copies = [recordingOf(relaunched).ride, ...(await ownTours(relaunched))];
      expect(copies.map(copy => copy.lengthKm).filter(Boolean)).toEqual([expect.closeTo(2, 2)]);
    },
  );

  test('points that cannot be read do not stop the app from starting', async () => {
    const app = await launchAfterTwoKm();
    await app.services.database.batch([['DROP TABLE track_points']]);
    expect(recordingOf(await killAndRelaunch(app)).status).toBe('unreadable');
  });
});

describe('on a full disk', () => {
  async function launchFillingUp() {
    const app = await launchRecording();
    await ride(app, { distanceM: 1000 });
    app.controls.sqlite.setDiskFull(true);
    await ride(app, { distanceM: 1000 });
    return app;
  }

  test('recording goes on', async () => {
    expect(lengthKmOf(await launchFillingUp())).toBeCloseTo(2, 2);
  });

  test('what was stored before outlasts a crash', async () => {
    expect(lengthKmOf(await killAndRelaunch(await launchFillingUp()))).toBeCloseTo(1, 1);
  });

  test('all that was held back is stored once there is room', async () => {
    const app = await launchFillingUp();
    app.controls.sqlite.setDiskFull(false);
    await ride(app, { distanceM: 100 });

    expect(lengthKmOf(await killAndRelaunch(app))).toBeCloseTo(2.1, 1);
  });
});
