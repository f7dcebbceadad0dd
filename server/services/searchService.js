import { distanceM } from '@radblatt/shared/geo/distance.js';
import { rankPlace } from '@radblatt/shared/places/rankPlace.js';
import { readSearchQuery, withoutCountry } from '../search/searchQuery.js';

const MAX_RESULTS = 15;
// Folding makes "Münster" and "Munster" equal. The one that is spelled as typed comes first.
const SAME_SPELLING_BONUS = 0.08;
const MIN_LANDMARK_IMPORTANCE = 0.45;
const MIN_LANDMARK_MATCH = 0.8;
const AROUND_LANDMARK_M = 8000;

const positionOf = place => [place.lon, place.lat];
const metresFrom = (position, place) =>
  position && Math.round(distanceM(position, positionOf(place)));

function rank(places, query, position) {
  const distinct = new Map(places.map(place => [place.id, place]));
  return [...distinct.values()]
    .map(place => {
      const match = query.match(place);
      const isSpelledAsTyped = place.name.toLowerCase().startsWith(query.text.toLowerCase());
      const score = rankPlace({
        match,
        importance: place.importance,
        distanceM: metresFrom(position, place),
      });
      return { ...place, match, score: score + (isSpelledAsTyped ? SAME_SPELLING_BONUS : 0) };
    })
    .filter(place => place.match > 0)
    .sort((a, b) => b.score - a.score || a.id - b.id);
}

function toResult(place, position) {
  const { name, type, lon, lat, near } = place;
  return { name, type, lon, lat, distanceM: metresFrom(position, place), near };
}

/** `listCountries()` gives the countries of the published regions; nothing else is found. */
export function createSearchService({ searchRepository, listCountries }) {
  async function findCandidates({ prefixes, pairs, guesses }, scope) {
    const places = await searchRepository.findByName({ prefixes, ...scope });
    if (pairs.length > 0)
      places.push(...(await searchRepository.findByNameAndTown({ pairs, ...scope })));
    if (places.length >= MAX_RESULTS) return places;

    const guessed = await searchRepository.keepKnownPrefixes(guesses());
    return [...places, ...(await searchRepository.findByName({ prefixes: guessed, ...scope }))];
  }

  /** Reads "Camping Hopfensee" as a search for "Camping" from the lake, if that is a candidate. */
  async function findAroundLandmark({ pairs }, candidates, scope) {
    const landmarks = candidates.filter(place => place.importance >= MIN_LANDMARK_IMPORTANCE);
    const halves = pairs.flatMap(({ head, tail }) => [
      [head, tail],
      [tail, head],
    ]);
    for (const [wantedText, landmarkText] of halves) {
      const [landmark] = rank(landmarks, readSearchQuery(landmarkText), scope.position);
      if (!landmark || landmark.match < MIN_LANDMARK_MATCH) continue;

      const wanted = readSearchQuery(wantedText);
      const position = positionOf(landmark);
      const found = await searchRepository.findByName({
        ...scope,
        prefixes: wanted.prefixes,
        position,
      });
      const around = found.filter(place => metresFrom(position, place) <= AROUND_LANDMARK_M);
      if (around.length > 0) return rank(around, wanted, position);
    }
    return [];
  }

  return {
    /** The places that `text` most likely means to someone at `position`, which may be null. */
    async search(text, position) {
      const scope = { position, countries: await listCountries(), limit: MAX_RESULTS };
      const query = readSearchQuery(withoutCountry(text, scope.countries));
      const candidates = await findCandidates(query, scope);
      const matches = rank(candidates, query, position);
      const places =
        matches.length > 0 ? matches : await findAroundLandmark(query, candidates, scope);
      return places.slice(0, MAX_RESULTS).map(place => toResult(place, position));
    },
  };
}
