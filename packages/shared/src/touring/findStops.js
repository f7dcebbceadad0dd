/** For each kind of stop, how far off the line a rider would go for it. */
const REACH_M_BY_KIND = {
  water: 1000,
  food: 1000,
  shop: 1000,
  campsite: 2000,
  lodging: 2000,
  repair: 2000,
  station: 2000,
  highlight: 2000,
};

export const STOP_KINDS = Object.keys(REACH_M_BY_KIND);
export const MAX_REACH_M = Math.max(...Object.values(REACH_M_BY_KIND));

const WAYSIDE_M = 100;
const MIN_WAY_BACK_M = 500;

/** Bends bring the line near a place again and again. Only a way back passes right by it twice. */
function isNewVisit(last, pass, reachM) {
  const isWayside = Math.max(last.offM, pass.offM) <= WAYSIDE_M;
  return pass.alongM - last.alongM > (isWayside ? MIN_WAY_BACK_M : 3 * reachM);
}

/** Of the passes of one visit, the nearest counts. */
function distinctPasses(passes, reachM) {
  const distinct = [];
  for (const pass of passes) {
    const last = distinct.at(-1);
    if (!last || isNewVisit(last, pass, reachM)) distinct.push(pass);
    else if (pass.offM < last.offM) distinct[distinct.length - 1] = pass;
  }
  return distinct;
}

/**
 * The places, `{type, lon, lat}`, that lie along an indexed course: `{place, alongM, offM}` in riding
 * order. A place that the course comes back to is there once for each visit.
 */
export function findStops(index, places) {
  const stops = [];
  for (const place of places) {
    const reachM = REACH_M_BY_KIND[place.type];
    if (!reachM) continue;
    const passes = index.passesNear([place.lon, place.lat], reachM);
    if (passes.length === 0) continue;
    for (const { alongM, offM } of distinctPasses(passes, reachM)) {
      stops.push({ place, alongM, offM });
    }
  }
  return stops.sort((one, other) => one.alongM - other.alongM || one.offM - other.offM);
}
