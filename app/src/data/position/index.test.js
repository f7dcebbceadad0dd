import { launchWithLocation, settle } from '../../../test/recording.js';
import { toggleHeadingUp } from './locationAccess.js';
import { selectIsFollowing, selectPosition, selectRoughPosition } from './positionSlice.js';

async function visitSystemSettings({ controls }, grant) {
  controls.lifecycle.setForeground(false);
  controls.permissions.setLocation(grant);
  controls.lifecycle.setForeground(true);
  await settle();
}

test('nothing is asked at launch', async () => {
  const { controls } = await launchWithLocation('undecided');
  expect(controls.permissions.getLocation()).toBe('undecided');
});

test('GPS stops in the background', async () => {
  const { controls } = await launchWithLocation('always');
  controls.lifecycle.setForeground(false);
  expect(controls.gps.isWatching()).toBe(false);
});

test('the compass stops in the background', async () => {
  const { controls, store } = await launchWithLocation('always');
  await store.dispatch(toggleHeadingUp());
  controls.lifecycle.setForeground(false);
  expect(controls.compass.isRunning()).toBe(false);
});

test('a permission given in the system settings brings the position', async () => {
  const app = await launchWithLocation('denied', { startPosition: [9, 48] });
  await visitSystemSettings(app, 'whileInUse');
  expect(selectPosition(app.store.getState())).toEqual([9, 48]);
});

test('a permission withdrawn in the system settings takes the position away', async () => {
  const app = await launchWithLocation('whileInUse');
  await visitSystemSettings(app, 'denied');
  expect(selectPosition(app.store.getState())).toBeNull();
});

test('a position from two hours ago is not taken for the present one', async () => {
  const { controls, store } = await launchWithLocation('whileInUse');
  controls.lifecycle.setForeground(false);
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7_200_000);
  controls.lifecycle.setForeground(true);
  now.mockRestore();
  expect(selectPosition(store.getState())).toBeNull();
});

test('the rough position stays put over a few metres', async () => {
  const { controls, store } = await launchWithLocation('whileInUse', { startPosition: [9, 48] });
  controls.gps.ride({ distanceM: 80 });
  expect(selectRoughPosition(store.getState())).toEqual([9, 48]);
});

test('with heading-up on, the map follows the rider after a restart', async () => {
  const app = await launchWithLocation('whileInUse');
  await app.store.dispatch(toggleHeadingUp());
  const { store } = await app.relaunch();
  expect(selectIsFollowing(store.getState())).toBe(true);
});
