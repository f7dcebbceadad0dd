import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { answerRoutes, north } from '../../test/plans.js';
import { renderApp } from '../../test/renderApp.js';

let app;

const onMap = touch => act(async () => touch(app.controls.map));
const press = async name => fireEventAsync.press(await screen.findByRole('button', { name }));
const legs = () => app.controls.map.lines().filter(line => line.testID === 'leg');
const waypoints = () =>
  app.controls.map
    .pins()
    .filter(({ label }) => label.startsWith('Waypoint'))
    .sort((one, other) => one.label.localeCompare(other.label))
    .map(pin => pin.position);

async function tap(...steps) {
  for (const step of steps) await onMap(map => map.press(north(step)));
}

beforeEach(async () => {
  app = await renderApp({ route: { name: 'Planner' }, prepare: answerRoutes });
  await screen.findByText('Where do you start?');
  await onMap(map => map.panTo(north(1), 14));
});

test('one waypoint cannot be saved', async () => {
  await tap(0);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the totals follow each tap', async () => {
  await tap(0, 1, 3);
  expect(await screen.findByLabelText('Length: 3.3 km')).toBeOnTheScreen();
});

test('a tap on the line inserts a waypoint there, and adds none at the end', async () => {
  await tap(0, 2, 1);
  await press('Insert a waypoint here');
  expect(waypoints()).toEqual([north(0), north(1), north(2)]);
});

test('the middle of a leg can be pulled out to a new waypoint', async () => {
  await tap(0, 2);
  await onMap(map => map.dragPin('Middle of leg 1', [10.32, 47.71]));
  expect(waypoints()).toEqual([north(0), [10.32, 47.71], north(2)]);
});

test('a waypoint is deleted from its own sheet', async () => {
  await tap(0, 1, 2);
  await onMap(map => map.pressPin('Waypoint 2'));
  await press('Delete waypoint');
  expect(waypoints()).toEqual([north(0), north(2)]);
});

test('closing the loop ends the plan at its start', async () => {
  await tap(0, 1);
  await press('Route options');
  await press('Close the loop');
  expect(waypoints()).toEqual([north(0), north(1), north(0)]);
});

test('a straight leg counts as not routed', async () => {
  await tap(0, 2, 1);
  await press('Straight line');
  expect(screen.getByText('2.2 km not routed')).toBeOnTheScreen();
});

test('a leg drawn offline is routed by "Try again"', async () => {
  await act(() => app.controls.network.setOnline(false));
  await tap(0, 1);
  await act(() => app.controls.network.setOnline(true));
  await press('Try again');
  expect(legs()).toMatchObject([{ isDashed: false }]);
});

test('a ferry on the way is announced', async () => {
  const ferry = { kind: 'ferry', startKm: 0.5, lengthKm: 0.2, position: north(0.5) };
  answerRoutes(app, { warnings: [ferry] });
  await tap(0, 1);
  expect(await screen.findByText('On the way: Ferry')).toBeOnTheScreen();
});

test('starting at my position brings that place into view', async () => {
  app.controls.gps.moveTo([11, 48]);
  await press('Start at my position');
  await screen.findByText('Where to next?');
  expect(app.controls.map.camera().centre).toEqual([expect.closeTo(11), expect.closeTo(48)]);
});

describe('"Plan from here" with a draft', () => {
  beforeEach(async () => {
    await tap(0, 1);
    await press('Back');
    await onMap(map => map.longPress(north(5)));
    await press('Plan from here');
  });

  test('replaces it once the rider agrees', async () => {
    await press('Replace');
    await screen.findByText('Where to next?');
    expect(waypoints()).toEqual([north(5)]);
  });

  test('leaves it alone otherwise', async () => {
    await press('Keep my draft');
    await press('Plan');
    await screen.findByLabelText('Length: 1.1 km');
    expect(waypoints()).toEqual([north(0), north(1)]);
  });
});
