import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import {
  killAndRelaunch,
  launchRecording,
  launchWithLocation,
  recordingOf,
  ride,
} from '../../../../test/recording.js';
import { renderApp } from '../../../../test/renderApp.js';
import { changeSettings } from '../../../data/settings/settingsSlice.js';

const BATTERY_WARNING = 'Recording uses a lot of battery';
const WILL_PAUSE = /recording pauses whenever you lock the screen/;

async function press(...names) {
  for (const name of names) await userEvent.press(screen.getByRole('button', { name }));
}

async function openMap(grant, settings = {}) {
  const app = await launchWithLocation(grant);
  await app.store.dispatch(changeSettings(settings));
  return renderApp({ app });
}

async function openAfterTwoKm() {
  const app = await launchRecording();
  await ride(app, { distanceM: 2000, climbM: 61 });
  return renderApp({ app });
}

describe('starting', () => {
  test('the battery warning comes first', async () => {
    await openMap('undecided');
    await press('Record');
    expect(screen.getByText(BATTERY_WARNING)).toBeVisible();
  });

  test('the warning comes again before the next ride', async () => {
    await openMap('always');
    await press('Record', 'Start recording', 'Stop', 'Discard ride', 'Record');
    expect(screen.getByText(BATTERY_WARNING)).toBeVisible();
  });

  test('after "Don\'t show again", the next ride starts at once', async () => {
    const app = await openMap('always');
    await press('Record');
    await fireEventAsync.press(screen.getByRole('switch', { name: "Don't show again" }));
    await press('Start recording', 'Stop', 'Discard ride', 'Record');
    expect(recordingOf(app).status).toBe('recording');
  });

  test('without "always" the rider hears beforehand that recording will pause', async () => {
    await openMap('whileInUse');
    await press('Record', 'Start recording');
    expect(screen.getByText(WILL_PAUSE)).toBeVisible();
  });

  test('with the background switch off the rider hears the same', async () => {
    await openMap('always', { bgRecording: false });
    await press('Record', 'Start recording');
    expect(screen.getByText(WILL_PAUSE)).toBeVisible();
  });

  test('allowing the background starts the recording', async () => {
    const app = await openMap('whileInUse');
    await press('Record', 'Start recording', 'Allow in background');
    expect(recordingOf(app).status).toBe('recording');
  });

  test('refusing the background offers the system settings', async () => {
    const { controls } = await openMap('whileInUse');
    controls.permissions.answerPromptsWith('whileInUse');
    await press('Record', 'Start recording', 'Allow in background', 'Open settings');
    expect(controls.permissions.settingsOpenCount()).toBe(1);
  });

  test('the rider can record without the background', async () => {
    await openMap('whileInUse');
    await press('Record', 'Start recording', 'Record with the app open');
    expect(screen.getByText('Pauses if you leave the app')).toBeVisible();
  });
});

describe('under way', () => {
  test.each([
    'Time: 0:08:00',
    'Distance: 2.0 km',
    'Speed: 15.0 km/h',
    'Average: 15.0 km/h',
    'Ascent: 61 m',
  ])('the panel shows "%s"', async figure => {
    await openAfterTwoKm();
    expect(screen.getByLabelText(figure)).toBeVisible();
  });

  test('dropped fixes bring the weak GPS hint', async () => {
    const app = await openAfterTwoKm();
    await act(() => ride(app, { distanceM: 50, accuracyM: 80 }));
    expect(screen.getByText('Weak GPS')).toBeVisible();
  });

  test('each piece of the line starts where the one before ends', async () => {
    const { controls } = await openAfterTwoKm();
    const pieces = controls.map.lines().map(line => line.positions);
    expect(pieces).toHaveLength(2);
    expect(pieces.slice(1).map(piece => piece[0])).toEqual(
      pieces.slice(0, -1).map(piece => piece.at(-1)),
    );
  });

  test('the map is left alone in the background, and catches up on return', async () => {
    const app = await openAfterTwoKm();
    const { map, lifecycle } = app.controls;
    const drawn = () => ({ lines: map.lines(), pins: map.pins(), camera: map.camera() });
    const before = drawn();

    await act(async () => lifecycle.setForeground(false));
    await act(() => ride(app, { distanceM: 1000 }));
    expect(drawn()).toEqual(before);

    await act(async () => lifecycle.setForeground(true));
    expect(map.lines()).toHaveLength(3);
  });

  test('a paused ride can be resumed', async () => {
    const app = await openAfterTwoKm();
    await press('Pause', 'Resume');
    expect(recordingOf(app).status).toBe('recording');
  });

  test('a ride that is back after a crash says so', async () => {
    await renderApp({ app: await killAndRelaunch(await launchRecording()) });
    expect(screen.getByText('Your ride is back')).toBeVisible();
  });
});

describe('stopping', () => {
  test('the saved ride opens under its name', async () => {
    await openAfterTwoKm();
    await press('Stop');
    await fireEventAsync.changeText(screen.getByDisplayValue(/^Ride on /), 'To the lake');
    await press('Save');
    expect(await screen.findByText('To the lake')).toBeVisible();
  });

  test('a failed save is shown', async () => {
    const { controls } = await openAfterTwoKm();
    await press('Stop');
    controls.sqlite.setDiskFull(true);
    await press('Save');
    expect(await screen.findByText(/^Not saved/)).toBeVisible();
  });

  test('closing the sheet goes on recording', async () => {
    const app = await openAfterTwoKm();
    await press('Stop', 'Close');
    expect(recordingOf(app).status).toBe('recording');
  });

  test('a ride is kept when its discarding is not confirmed', async () => {
    const app = await openAfterTwoKm();
    await press('Stop', 'Discard ride', 'Keep ride');
    expect(recordingOf(app).status).toBe('paused');
  });

  test('a ride is gone when its discarding is confirmed', async () => {
    await openAfterTwoKm();
    await press('Stop', 'Discard ride', 'Discard');
    expect(screen.getByRole('button', { name: 'Record' })).toBeVisible();
  });
});
