import { expect, test } from './harness/test.js';

const BY_THE_MARKET = [10.3167, 47.7267];

test('Acceptance check 11: a highlight’s pin outlives a relaunch, and goes when it is deleted', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.map.lookAt(BY_THE_MARKET);

  await phone.map.longPress(BY_THE_MARKET);
  await phone.button('Add highlight here').click();
  await phone.field('Title').fill('Café Klingel');
  await page.getByRole('radio', { name: 'Café' }).click();
  await phone.button('Save').click();
  await expect(phone.button('Café Klingel')).toBeVisible();

  await phone.relaunch();
  await phone.map.lookAt(BY_THE_MARKET);
  await phone.button('Café Klingel').click();

  await phone.button('Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete “Café Klingel”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.button('Café Klingel')).toHaveCount(0);
});
