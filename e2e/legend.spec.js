import { expect, test } from './harness/test.js';

test('the legend can be read to its end with no network', async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await phone.openTab('Settings');
  await phone.button('Map legend').click();

  const lastEntry = phone.text('State border');
  await lastEntry.scrollIntoViewIfNeeded();
  await expect(lastEntry).toBeInViewport();
});
