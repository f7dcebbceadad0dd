import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { launchApp } from '../../test/launchApp.js';
import { launchWithTour } from '../../test/touring.js';
import { selectStartUp } from './system/systemSlice.js';

test('start-up reads neither tours nor highlights', async () => {
  const before = await launchWithTour();
  const app = await before.relaunch({ prepare: ({ controls }) => controls.sqlite.startLog() });
  expect(app.controls.sqlite.statements.join()).not.toMatch(/FROM (tour|highlights)/);
});

test('start-up does not wait for a server that never answers', async () => {
  const { store } = await launchApp({
    prepare: ({ controls }) =>
      controls.server.answer(catalogueEndpoint, () => new Promise(() => {})),
  });
  expect(selectStartUp(store.getState()).status).toBe('ready');
});
