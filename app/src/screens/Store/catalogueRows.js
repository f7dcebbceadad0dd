import { foldName, foldQuery } from '@radblatt/shared/names/foldName.js';

const HOME_COUNTRY = 'DE';

/**
 * The list's rows: for each country a heading, `{key, title}`, and then its regions that match the
 * typed text, `{key, region}`. Germany comes first, and within a country the free regions do.
 */
export function catalogueRows(regions, { text, nameOfCountry, language }) {
  const { compare } = new Intl.Collator(language);
  const spellings = foldQuery(text).map(spelling => spelling.split(' '));
  const isMatch = region => {
    const names = foldName(`${region.name} ${nameOfCountry(region.country)}`);
    const hasAll = words => words.every(word => names.includes(word));
    return spellings.length === 0 || spellings.some(hasAll);
  };
  const byCountry = (one, other) =>
    Number(other === HOME_COUNTRY) - Number(one === HOME_COUNTRY) ||
    compare(nameOfCountry(one), nameOfCountry(other));
  const byRegion = (one, other) =>
    Number(other.freeOffer) - Number(one.freeOffer) || compare(one.name, other.name);

  const matches = regions.filter(isMatch).sort(byRegion);
  const countries = [...new Set(matches.map(region => region.country))].sort(byCountry);
  return countries.flatMap(country => [
    { key: country, title: nameOfCountry(country) },
    ...matches
      .filter(region => region.country === country)
      .map(region => ({ key: region.id, region })),
  ]);
}
