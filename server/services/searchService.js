import { distanceM } from '@radblatt/shared/geo/distance.js';
import { rankPlace } from '@radblatt/shared/places/rankPlace.js';
import { readSearchQuery } from './searchQuery.js';

const MAX_RESULTS = 15;
// Folding makes "Münster" and "Munster" equal. The one that is spelled as typed comes first.
const SAME_SPELLING_BONUS = 0.08;

function rank(places, { text, query, position }) {
  const distinct = new Map(places.map(place => [place.id, place]));
  return [...distinct.values()]
    .map(place => {
      const match = query.match(place);
      const awayM = position && Math.round(distanceM(position, [place.lon, place.lat]));
      const bonus = place.name.toLowerCase().startsWith(text.toLowerCase())
        ? SAME_SPELLING_BONUS
        : 0;
      const score = rankPlace({ match, importance: place.importance, distanceM: awayM }) + bonus;
      return { ...place, distanceM: awayM, match, score };
    })
    .filter(place => place.match > 0)
    .sort((a, b) => b.score - a.score || a.id - b.id);
}

function toResult(place) {
  const { name, type, lon, lat, near } = place;
  return { name, type, lon, lat, distanceM: place.distanceM, near };
}

/** `listCountries()` gives the countries of the published regions; nothing else is found. */
export function createSearchService({ searchRepository, listCountries }) {
  async function findAsTyped({ prefixes, pairs }, scope) {
    const byName = await searchRepository.findByName({ prefixes, ...scope });
    if (pairs.length === 0) return byName;
    return [...byName, ...(await searchRepository.findByNameAndTown({ pairs, ...scope }))];
  }

  async function findByGuessing(query, scope) {
    const prefixes = await searchRepository.keepKnownPrefixes(query.guesses());
    return searchRepository.findByName({ prefixes, ...scope });
  }

  return {
    /** The places that `text` most likely means to someone at `position`, which may be null. */
    async search(text, position) {
      const query = readSearchQuery(text);
      const scope = { position, countries: await listCountries(), limit: MAX_RESULTS };
      const places = await findAsTyped(query, scope);
      if (places.length < MAX_RESULTS) places.push(...(await findByGuessing(query, scope)));
      return rank(places, { text, query, position }).slice(0, MAX_RESULTS).map(toResult);
    },
  };
}
