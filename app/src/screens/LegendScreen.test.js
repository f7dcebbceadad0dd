import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.js';
import texts from '../i18n/en/legend.json';
import picturesBySection from './Legend/pictures.json';

test('offline, the legend says that traffic is estimated', async () => {
  await renderApp({
    route: { name: 'Legend' },
    prepare: ({ controls }) => controls.network.setOnline(false),
  });
  expect(screen.getByRole('heading', { name: 'Motor traffic (estimated)' })).toBeVisible();
});

test('every picture has a text, and every text a picture', () => {
  const pictured = Object.values(picturesBySection).flatMap(Object.keys);
  expect(pictured.sort()).toEqual(Object.keys(texts.entries).sort());
});
