export function createLocale({ localize }) {
  return {
    /** The rider's languages, the favourite first, as `{languageCode, countryCode}`. */
    preferred: () =>
      localize.getLocales().map(({ languageCode, countryCode }) => ({ languageCode, countryCode })),
  };
}
