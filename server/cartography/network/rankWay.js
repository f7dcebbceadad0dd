const MAIN_KINDS = new Set(['motorway', 'trunk', 'primary', 'secondary', 'tertiary']);
const STREET_KINDS = new Set(['residential', 'living_street', 'pedestrian']);
const HAIRLINE_KINDS = new Set(['service', 'track', 'path']);

export const isMainRoad = way => MAIN_KINDS.has(way.kind);

export const isGoodToRide = way =>
  ['ride', 'farm', 'sidepath'].includes(way.access) && ['paved', 'firm'].includes(way.surface);

/**
 * How strongly the cycle map draws a way, judged by the way alone, or null to leave it out.
 *
 * - `quiet`: signed routes, cycleways, lanes and paved tracks, which stand forward
 * - `gravel`: other firm tracks, thinner
 * - `busy`: roads with moderate or heavy traffic
 * - `closed`: motorways and other main roads that bar bicycles
 * - `street` and `hairline`: the rest of town and country, for finding one's way
 * - `ferry`
 */
export function rankWay(way) {
  if (way.access === 'none') return isMainRoad(way) ? 'closed' : null;
  if (way.kind === 'ferry') return 'ferry';
  if (way.traffic === 'moderate' || way.traffic === 'heavy') return 'busy';
  if (way.network || isMainRoad(way)) return 'quiet';
  if (way.kind === 'unclassified' || way.kind === 'cycleway') return 'quiet';
  if (STREET_KINDS.has(way.kind)) return 'street';
  if ((way.kind === 'track' || way.kind === 'path') && isGoodToRide(way)) {
    return way.surface === 'paved' || way.isRailTrail ? 'quiet' : 'gravel';
  }
  return HAIRLINE_KINDS.has(way.kind) ? 'hairline' : null;
}
