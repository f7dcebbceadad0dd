import { createInstance } from 'i18next';
import { de } from './de/index.js';
import { en } from './en/index.js';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // Texts go into native views, never into markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
