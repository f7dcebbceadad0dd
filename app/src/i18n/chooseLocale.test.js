import { chooseLocale } from './chooseLocale.js';

const locales = (...tags) =>
  tags.map(tag => ({ languageCode: tag.slice(0, 2), countryCode: tag.slice(3) }));

test('the first of the device’s languages that we speak is the default', () => {
  expect(chooseLocale(null, locales('nl-NL', 'de-AT', 'en-US'))).toEqual({
    language: 'de',
    tag: 'de-AT',
  });
});

test('a device with neither language gets English', () => {
  expect(chooseLocale(null, locales('fr-FR'))).toEqual({ language: 'en', tag: 'en-GB' });
});

test('a chosen language brings its own number format', () => {
  expect(chooseLocale('de', locales('en-US'))).toEqual({ language: 'de', tag: 'de-DE' });
});
