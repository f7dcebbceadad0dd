import { isBed, MIN_DAY_M, nightAt } from './splitIntoDays.js';

// A town has dozens of beds. One of each kind is enough to choose where the day ends.
const ONE_BED_EVERY_M = 2000;
const MAX_BEDS_OFFERED = 15;

const SNAP_TO_BED_M = 1000;
// A dropped pin may mean any pass that is at most this much further away than the nearest.
const DROP_SLACK_M = 500;

const closestTo = alongM => (one, other) =>
  Math.abs(one.alongM - alongM) - Math.abs(other.alongM - alongM);

/** The stretch within which a night can move, so that the days before and after it remain. */
function roomFor(nightIndex, { nights, lengthM }) {
  const fromM = (nights[nightIndex - 1]?.alongM ?? 0) + MIN_DAY_M;
  const toM = (nights[nightIndex + 1]?.alongM ?? lengthM) - MIN_DAY_M;
  return { fromM, toM, holds: ({ alongM }) => alongM >= fromM && alongM <= toM };
}

/** The beds to which a night could move, in riding order. */
export function bedsAround(nightIndex, tour) {
  const beds = tour.stops.filter(isBed).filter(roomFor(nightIndex, tour).holds);
  const offered = [];
  for (const bed of beds.sort(closestTo(tour.nights[nightIndex].alongM))) {
    const standsFor = other =>
      other.place.type === bed.place.type && Math.abs(other.alongM - bed.alongM) < ONE_BED_EVERY_M;
    if (offered.length < MAX_BEDS_OFFERED && !offered.some(standsFor)) offered.push(bed);
  }
  return offered.sort(closestTo(0));
}

/** The night whose pin was dropped at `position`: on the line, and at a bed if one is close. */
export function nightNear(position, nightIndex, tour) {
  const room = roomFor(nightIndex, tour);
  const nearest = tour.index.nearestPass(position);
  const [pass = nearest] = tour.index
    .passesNear(position, nearest.offM + DROP_SLACK_M)
    .filter(room.holds)
    .sort((one, other) => one.offM - other.offM);
  const alongM = Math.min(room.toM, Math.max(room.fromM, pass.alongM));

  const [bed] = tour.stops
    .filter(stop => isBed(stop) && room.holds(stop))
    .filter(stop => Math.abs(stop.alongM - alongM) <= SNAP_TO_BED_M)
    .sort(closestTo(alongM));
  return bed ? nightAt(bed) : { alongM, bed: null };
}
