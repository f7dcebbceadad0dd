import { foldName, nameTails, withoutSpaces } from '@radblatt/shared/names/foldName.js';

/** From this importance on, a place is looked for across the whole map and not just nearby. */
export const WELL_KNOWN_IMPORTANCE = 0.35;

const CELLS_PER_DEGREE = 3;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

// What sets "Kempten (Allgäu)" or "Dillingen an der Donau" apart from namesakes. Few type it.
const TOWN_SUFFIX = /\s*[(/].*| (am|an|auf|bei|im|in|ob|vor) .*| [abi]\..*/;

/** The number of the grid cell, about 25 by 37 km, in which a position lies. */
function cellOf([lon, lat]) {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lon * CELLS_PER_DEGREE);
}

/** A position's cell and the eight around it. */
export function cellsAround(position) {
  const steps = [-1, 0, 1];
  return steps.flatMap(row => steps.map(column => cellOf(position) + row * CELLS_PER_ROW + column));
}

/** A town's name as people type it beside a street's: short and, where that differs, in full. */
export function townTerms(townName) {
  const names = [townName.replace(TOWN_SUFFIX, ''), townName];
  return [...new Set(names.map(name => withoutSpaces(foldName(name))))];
}

/** The index entries of a place: each of its names, from each word on, with each of its town's. */
export function searchTermsOf({ foldedNames, near, importance, ...place }) {
  const [town, fullTown] = townTerms(near ?? '');
  const cell = cellOf([place.lon, place.lat]);
  return [...new Set(foldedNames.flatMap(nameTails))].flatMap(term => [
    { ...place, term, town, cell, importance },
    // With no cell or importance, this one does not take a second seat among the nearest or best known.
    ...(fullTown ? [{ ...place, term, town: fullTown }] : []),
  ]);
}
