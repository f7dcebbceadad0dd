import { distanceM } from '@radblatt/shared/geo/distance.js';
import { createNameMatcher } from '@radblatt/shared/names/matchName.js';
import { rankPlace } from '@radblatt/shared/places/rankPlace.js';
import { distanceToLinesM } from '@radblatt/shared/track/distanceToLines.js';

const MAX_RESULTS = 20;

/** Where regions overlap, a place is in both their packages and has the same key in each. */
export const resultKeyOf = ({ id, type, name, lon, lat }) => id ?? `${type} ${name} ${lon} ${lat}`;

function distanceToEntryM(origin, { sketch, lon, lat }) {
  return sketch ? distanceToLinesM(origin, [sketch]) : distanceM(origin, [lon, lat]);
}

/** The entries that best match the query, each once, with its `match` and `distanceM`. */
export function rankNames(entries, { query, origin }) {
  const matchOf = createNameMatcher(query);
  const byKey = new Map();
  for (const entry of entries) {
    const match = matchOf(entry.folded);
    if (match <= 0) continue;
    const result = {
      ...entry,
      match,
      distanceM: distanceToEntryM(origin, entry),
    };
    byKey.set(resultKeyOf(entry), { result, rank: rankPlace(result) });
  }
  return [...byKey.values()]
    .sort((one, other) => other.rank - one.rank)
    .slice(0, MAX_RESULTS)
    .map(({ result }) => result);
}
