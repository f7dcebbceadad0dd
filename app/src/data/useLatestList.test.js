import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { renderApp } from '../../test/renderApp.js';

test('a map layer that cannot be read says so', async () => {
  const app = await launchApp();
  await app.services.database.batch([['DROP TABLE highlights'], ['DROP TABLE tours']]);
  await renderApp({ app });
  expect(await screen.findByText(/highlights could not be read/)).toBeOnTheScreen();
});
