import { distanceM } from '@radblatt/shared/geo/distance.js';
import { spotOf, toPosition } from '../dev/landscape/plan.js';
import { expect, test } from './harness/test.js';

const at = town => toPosition(spotOf(town));

async function legsOn(phone) {
  const lines = await phone.controls.map.lines();
  return lines.filter(line => line.testID === 'leg');
}

async function planThrough(phone, towns) {
  await phone.button('Plan').click();
  await expect(phone.text('Where do you start?')).toBeVisible();
  for (const town of towns) {
    await phone.map.lookAt(at(town), 14);
    await phone.map.tap(at(town));
  }
}

test('Acceptance check 7: three waypoints are routed and saved as "Lake loop"', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await planThrough(phone, ['Sattelbach', 'Speichenfurt', 'Felgenau']);
  await expect.poll(() => legsOn(phone)).toMatchObject([{ isDashed: false }, { isDashed: false }]);
  expect((await legsOn(phone))[0].positions.length).toBeGreaterThan(2);

  await phone.button('Save').click();
  await page.getByRole('textbox').fill('Lake loop');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Lake loop' })).toBeVisible();
  await expect(page.getByLabel(/^Elevation profile/)).toBeVisible();

  await phone.button('Back').click();
  await phone.openTab('Tours');
  await phone.text('My tours').click();
  await expect(page.getByRole('button', { name: /Lake loop/ })).toHaveAccessibleName(
    /\d\.\d\skm.*\d\sm/,
  );
});

test('Acceptance check 8: offline, a new leg is straight, dashed and "not routed"', async ({
  phone,
}) => {
  await phone.launch({ isOnline: false });
  await planThrough(phone, ['Sattelbach', 'Speichenfurt']);
  await phone.map.lookAt(at('Speichenfurt'), 12);

  await expect(phone.text('not routed')).toBeInViewport();
  const [leg] = await legsOn(phone);
  expect(leg.isDashed).toBe(true);
  expect(leg.positions).toHaveLength(2);
});

test('a dragged waypoint takes the route with it', async ({ phone }) => {
  await phone.launch({ os: 'ios' });
  await planThrough(phone, ['Speichenfurt', 'Sattelbach']);
  await phone.map.lookAt(at('Speichenfurt'), 11);

  await phone.map.dragPin('Waypoint 2', at('Felgenau'));

  const routeEndsOffM = async () => {
    const [leg] = await legsOn(phone);
    return leg.isDashed ? Infinity : distanceM(leg.positions.at(-1), at('Felgenau'));
  };
  await expect.poll(routeEndsOffM).toBeLessThan(200);
});

test('places from the search become waypoints and name the tour', async ({ phone, page }) => {
  await phone.launch();
  await phone.button('Plan').click();
  for (const town of ['Sattelbach', 'Felgenau']) {
    await phone.button('Add a place').click();
    await page.getByRole('textbox').fill(town);
    await page.getByRole('button', { name: town }).first().click();
  }

  await phone.button('Save').click();
  await expect(page.getByRole('textbox')).toHaveValue('Sattelbach – Felgenau');
});
