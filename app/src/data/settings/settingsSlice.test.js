import { launchApp } from '../../../test/launchApp.js';
import { changeSettings, selectFormat } from './settingsSlice.js';

test('a German device gets German texts', async () => {
  const { services } = await launchApp({ languageTag: 'de-DE' });
  expect(services.i18n.t('common.back')).toBe('Zurück');
});

test('the app follows a device language that changes while it is in the background', async () => {
  const { services, controls } = await launchApp();
  controls.lifecycle.setForeground(false);
  services.device.locale.preferred = () => [{ languageCode: 'de', countryCode: 'DE' }];
  controls.lifecycle.setForeground(true);
  expect(services.i18n.t('common.back')).toBe('Zurück');
});

test('a chosen language outlasts a restart', async () => {
  const app = await launchApp();
  await app.store.dispatch(changeSettings({ language: 'de' }));
  const { services } = await app.relaunch();
  expect(services.i18n.t('common.back')).toBe('Zurück');
});

test('figures follow the chosen units', async () => {
  const { store } = await launchApp();
  await store.dispatch(changeSettings({ units: 'imperial' }));
  expect(selectFormat(store.getState()).distanceParts(16_093)).toEqual({
    value: '10.0',
    unit: 'mi',
  });
});
