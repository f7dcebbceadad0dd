import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { installRegion } from '../../test/regions.js';
import { renderApp } from '../../test/renderApp.js';
import { changeSettings, selectSettings } from '../data/settings/settingsSlice.js';

const openSettings = options => renderApp({ route: { name: 'Settings' }, ...options });
const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

test('choosing miles sets imperial units', async () => {
  const { store } = await openSettings();
  await press('radio', 'Miles');
  expect(selectSettings(store.getState()).units).toBe('imperial');
});

test('choosing German translates the screen at once', async () => {
  await openSettings();
  await press('radio', 'Deutsch');
  expect(screen.getByText('Einheiten')).toBeVisible();
});

test('"System" returns to the language of the device', async () => {
  await openSettings({ languageTag: 'de-AT' });
  await press('radio', 'English');
  await press('radio', 'System');
  expect(screen.getByText('Einheiten')).toBeVisible();
});

test('the screen can be kept on', async () => {
  const { controls } = await openSettings();
  await press('switch', 'Keep the screen on');
  expect(controls.screen.isKeptAwake()).toBe(true);
});

test('the battery warning can be brought back', async () => {
  const app = await launchApp();
  await app.store.dispatch(changeSettings({ batteryWarnSeen: true }));
  await openSettings({ app });
  await press('switch', 'Battery warning');
  expect(selectSettings(app.store.getState()).batteryWarnSeen).toBe(false);
});

test('switching background recording off says what follows', async () => {
  await openSettings();
  await press('switch', 'Keep recording in background');
  expect(screen.getByText('Recording pauses when you leave the app')).toBeVisible();
});

test("support opens a mail to the build's address", async () => {
  const { controls } = await openSettings();
  await press('link', /Contact support/);
  expect(controls.links.opened).toEqual([
    expect.stringMatching(/^mailto:support@radblatt.example\?/),
  ]);
});

test('About names the terrain source of the downloaded maps', async () => {
  const app = await launchApp();
  await installRegion(app, { id: 'de-kempten', manifest: { terrainSource: 'NASA SRTM' } });
  await openSettings({ app });
  await press('button', /About Radblatt/);
  expect(await screen.findByText('NASA SRTM')).toBeVisible();
});

test("a library's licence can be read", async () => {
  await renderApp({ route: { name: 'Licences' } });
  await press('button', /@babel\/runtime/);
  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
