import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { installApp, launchApp } from '../test/launchApp.js';
import { App } from './App.js';

const DATABASE_FILE = 'sqlite:Library/radblatt.db';
const FAILURE_TITLE = 'Your data could not be opened';

async function open(options) {
  const app = await installApp(options);
  await renderAsync(<App runtime={app.runtime} />);
  return app;
}

test('a damaged database is reported, and left as it is', async () => {
  const damaged = new TextEncoder().encode('These bytes were a database once. '.repeat(200));
  const { disk } = await open({ disk: new Map([[DATABASE_FILE, damaged.slice()]]) });
  await screen.findByText(FAILURE_TITLE);
  expect(disk.get(DATABASE_FILE)).toEqual(damaged);
});

test('the app starts on a second try once the database opens', async () => {
  const { controls } = await open({ prepare: app => app.controls.sqlite.failToOpen(true) });
  await screen.findByText(FAILURE_TITLE);
  controls.sqlite.failToOpen(false);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('tab-Map')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const { services, disk } = await launchApp();
  await services.database.batch([['PRAGMA user_version = 999']]);
  await open({ disk });
  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});
