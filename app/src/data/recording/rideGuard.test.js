import { launchRecording, recordingOf, ride, settle } from '../../../test/recording.js';
import { changeSettings } from '../settings/settingsSlice.js';
import { pauseRecording, resumeRecording } from './recordingThunks.js';

const notificationTitles = app => app.controls.notifications.shown().map(shown => shown.title);

async function leave(app) {
  app.controls.lifecycle.setForeground(false);
  await settle();
  return app;
}

describe('with the "always" permission', () => {
  test('recording goes on in the background', async () => {
    const app = await leave(await launchRecording());
    await ride(app, { distanceM: 1000 });
    expect(recordingOf(app).ride.lengthKm).toBeCloseTo(1, 2);
  });

  test("Android's location service runs", async () => {
    const { controls } = await launchRecording();
    expect(controls.notifications.isServiceRunning()).toBe(true);
  });

  test('a pause ends the service', async () => {
    const { controls, store } = await launchRecording();
    store.dispatch(pauseRecording());
    await settle();
    expect(controls.notifications.isServiceRunning()).toBe(false);
  });

  test('a paused ride uses no GPS in the background', async () => {
    const app = await launchRecording();
    app.store.dispatch(pauseRecording());
    await leave(app);
    expect(app.controls.gps.isWatching()).toBe(false);
  });

  test('leaving pauses the ride if the background switch is off', async () => {
    const app = await launchRecording();
    await app.store.dispatch(changeSettings({ bgRecording: false }));
    expect(recordingOf(await leave(app)).status).toBe('paused');
  });

  test('leaving pauses the ride if Android refused the service', async () => {
    const app = await launchRecording();
    app.store.dispatch(pauseRecording());
    app.controls.notifications.refuseService();
    await app.store.dispatch(resumeRecording());
    expect(recordingOf(await leave(app)).status).toBe('paused');
  });

  test('a disk that fills up in the background is announced', async () => {
    const app = await leave(await launchRecording());
    app.controls.sqlite.setDiskFull(true);
    await ride(app, { distanceM: 100 });
    expect(notificationTitles(app)).toContain('Storage is full');
  });
});

describe('without the "always" permission', () => {
  test('leaving the app pauses the ride', async () => {
    const app = await leave(await launchRecording('whileInUse'));
    expect(recordingOf(app)).toMatchObject({ status: 'paused', pauseCause: 'background' });
  });

  test('a notification says so', async () => {
    const app = await leave(await launchRecording('whileInUse'));
    expect(notificationTitles(app)).toEqual(['Recording paused']);
  });

  test('resuming takes the notification away', async () => {
    const app = await leave(await launchRecording('whileInUse'));
    app.controls.lifecycle.setForeground(true);
    await app.store.dispatch(resumeRecording());
    expect(notificationTitles(app)).toEqual([]);
  });

  test('the screen stays on', async () => {
    const { controls } = await launchRecording('whileInUse');
    expect(controls.screen.isKeptAwake()).toBe(true);
  });
});

describe.each([
  ['the permission is withdrawn', controls => controls.permissions.setLocation('denied')],
  ['location is switched off', controls => controls.gps.setSwitchedOn(false)],
])('when %s', (_, takeAway) => {
  async function launchAndLoseLocation() {
    const app = await leave(await launchRecording());
    await ride(app, { distanceM: 1000 });
    takeAway(app.controls);
    await ride(app, { distanceM: 10 });
    return app;
  }

  test('the ride so far is kept, paused', async () => {
    expect(recordingOf(await launchAndLoseLocation())).toMatchObject({
      status: 'paused',
      ride: { lengthKm: expect.closeTo(1, 2) },
    });
  });

  test('the rider is told', async () => {
    const app = await launchAndLoseLocation();
    expect(notificationTitles(app)).toEqual(['Recording paused: no location']);
  });
});
