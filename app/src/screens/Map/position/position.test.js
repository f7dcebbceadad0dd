import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { launchWithLocation } from '../../../../test/recording.js';
import { renderApp } from '../../../../test/renderApp.js';

const RIDER = [10.4, 47.8];
const ELSEWHERE = [10.6, 47.9];

const near = position => position.map(degrees => expect.closeTo(degrees, 4));
const press = name => fireEventAsync.press(screen.getByRole('button', { name }));

async function openMap(grant = 'whileInUse') {
  const app = await launchWithLocation(grant, { startPosition: RIDER });
  return (await renderApp({ app })).controls;
}

async function openHeadingUp() {
  const controls = await openMap();
  await press('Turn the map to my direction');
  return controls;
}

describe('following', () => {
  test('locate asks for the permission and centres the map on the rider', async () => {
    const controls = await openMap('undecided');
    await press('Show my position');
    expect(controls.map.camera().centre).toEqual(near(RIDER));
  });

  test('the map moves along with the rider', async () => {
    const controls = await openMap();
    await press('Show my position');
    await act(async () => controls.gps.moveTo(ELSEWHERE));
    expect(controls.map.camera().centre).toEqual(near(ELSEWHERE));
  });

  test('panning leaves follow mode', async () => {
    const controls = await openMap();
    await press('Show my position');
    await act(async () => controls.map.panTo(ELSEWHERE));
    await act(async () => controls.gps.ride({ distanceM: 50 }));
    expect(controls.map.camera().centre).toEqual(near(ELSEWHERE));
  });

  test('an approximate position is enough to locate the rider', async () => {
    const controls = await openMap('approximate');
    await press('Show my position');
    expect(controls.map.camera().centre).toEqual(near(RIDER));
  });

  test('without the permission there is no dot', async () => {
    const controls = await openMap('denied');
    expect(controls.map.pins()).toEqual([]);
  });
});

describe('heading-up', () => {
  test('riding east puts east at the top', async () => {
    const controls = await openHeadingUp();
    await act(async () => controls.gps.ride({ distanceM: 50, courseDeg: 90 }));
    expect(controls.map.camera().heading).toBeCloseTo(90);
  });

  test('standing, the map turns with the compass, also where that reads negative', async () => {
    const controls = await openHeadingUp();
    await act(async () => controls.compass.turnTo(-45));
    expect(controls.map.camera().heading).toBe(315);
  });

  test('the compass button returns to north, also after panning away', async () => {
    const controls = await openHeadingUp();
    await act(async () => controls.compass.turnTo(120));
    await act(async () => controls.map.panTo(ELSEWHERE));
    await press('Turn the map to north');
    expect(controls.map.camera().heading).toBe(0);
  });
});

describe('when recording cannot have the location', () => {
  test('a refusal is explained', async () => {
    const controls = await openMap('undecided');
    controls.permissions.answerPromptsWith('denied');
    await press('Record');
    expect(screen.getByText('The map, your tours and the planner work without it.')).toBeVisible();
  });

  test.each([
    ['blocked', 'Location access is turned off'],
    ['approximate', 'Your location is only approximate'],
  ])('%s access is explained', async (grant, title) => {
    await openMap(grant);
    await press('Record');
    expect(screen.getByText(title)).toBeVisible();
  });

  test('switched-off location services are explained', async () => {
    const controls = await openMap();
    await act(async () => controls.gps.setSwitchedOn(false));
    await press('Record');
    expect(screen.getByText('Location services are off')).toBeVisible();
  });

  test('the explanation leads to the system settings', async () => {
    const controls = await openMap('blocked');
    await press('Record');
    await press('Open settings');
    expect(controls.permissions.settingsOpenCount()).toBe(1);
  });

  test('the explanation goes away once the rider returns with the permission', async () => {
    const controls = await openMap('blocked');
    await press('Record');
    await act(async () => controls.lifecycle.setForeground(false));
    controls.permissions.setLocation('whileInUse');
    await act(async () => controls.lifecycle.setForeground(true));
    expect(screen.queryByText('Open settings')).toBeNull();
  });
});
