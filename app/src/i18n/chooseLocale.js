const HOME_COUNTRIES = { de: 'DE', en: 'GB' };

/**
 * The language of the texts, and the tag for numbers and dates. Without a chosen language it is the
 * first of the device's that we speak. The device's country counts where it goes with the language.
 */
export function chooseLocale(chosenLanguage, deviceLocales) {
  const spoken = deviceLocales.filter(({ languageCode }) => languageCode in HOME_COUNTRIES);
  const language = chosenLanguage ?? spoken[0]?.languageCode ?? 'en';
  const country = spoken.find(({ languageCode }) => languageCode === language)?.countryCode;
  return { language, tag: `${language}-${country || HOME_COUNTRIES[language]}` };
}
