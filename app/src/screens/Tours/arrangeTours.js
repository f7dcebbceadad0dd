import { distanceToLinesM } from '@radblatt/shared/track/distanceToLines.js';
import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';

export const NO_FILTERS = { regionId: null, lengthClass: null };

// A morning, half a day, a day, and more: in kilometres or in miles, so that both read as round.
export const LENGTH_CLASSES = {
  metric: [{ to: 25 }, { from: 25, to: 50 }, { from: 50, to: 100 }, { from: 100 }],
  imperial: [{ to: 15 }, { from: 15, to: 30 }, { from: 30, to: 60 }, { from: 60 }],
};

// Both languages sort umlauts alike. "Day 2" comes before "Day 10".
const names = new Intl.Collator('de', { numeric: true });
const byName = (one, other) => names.compare(one.name, other.name);
const byDistance = (one, other) => one.distanceM - other.distanceM || byName(one, other);

function isInLengthClass(tour, lengthClass, units) {
  const { from = 0, to = Infinity } = LENGTH_CLASSES[units][lengthClass];
  const length = (tour.lengthKm * 1000) / UNIT_SYSTEMS[units].long.metres;
  return length >= from && length < to;
}

export function filterTours(tours, { regionId, lengthClass }, units) {
  return tours
    .filter(tour => regionId === null || tour.regions.some(region => region.id === regionId))
    .filter(tour => lengthClass === null || isInLengthClass(tour, lengthClass, units));
}

/** By name or, given a position, nearest first and each with its `distanceM`. */
export function sortTours(tours, position) {
  if (!position) return [...tours].sort(byName);
  return tours
    .map(tour => ({ ...tour, distanceM: distanceToLinesM(position, [tour.sketch]) }))
    .sort(byDistance);
}

/** The regions that have any of these tours, by name. */
export function regionsWithTours(tours) {
  return [...new Set(tours.flatMap(tour => tour.regions))].sort(byName);
}
