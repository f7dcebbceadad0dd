const ACCESS_BY_VALUE = new Map([
  ...['yes', 'designated', 'official', 'permissive', 'destination'].map(value => [value, 'ride']),
  ...['agricultural', 'forestry', 'delivery', 'customers'].map(value => [value, 'farm']),
  ...['no', 'private', 'military', 'permit'].map(value => [value, 'none']),
  ['use_sidepath', 'sidepath'],
  ['dismount', 'push'],
]);
const WALKING_KINDS = new Set(['footway', 'pedestrian', 'bridleway']);
const BARRIERS_TO_LIFT_OVER = new Set(['stile', 'turnstile', 'kissing_gate', 'log']);
const CLOSED_BARRIERS = new Set(['fence', 'wall', 'hedge', 'full-height_turnstile']);

const readAccess = value => ACCESS_BY_VALUE.get(value?.split(';')[0].trim());
const generalAccess = tags => readAccess(tags.vehicle) ?? readAccess(tags.access);

function isTooHardForTouring(tags) {
  const isMountainHike = tags.sac_scale !== undefined && tags.sac_scale !== 'hiking';
  return (
    isMountainHike ||
    Number.parseInt(tags['mtb:scale'], 10) >= 2 ||
    tags.smoothness === 'impassable'
  );
}

function accessWithoutBicycleTag(kind, tags) {
  const access = generalAccess(tags) ?? 'ride';
  if (access === 'none' || tags.motorroad === 'yes') return 'none';
  return WALKING_KINDS.has(kind) ? 'push' : access;
}

/**
 * Whether a bicycle may use a way: 'ride', 'farm' (open to farm traffic only), 'sidepath' (the path
 * beside it is compulsory), 'push' or 'none'. The most specific tag wins.
 */
export function wayAccess(kind, tags) {
  if (kind === 'motorway' || isTooHardForTouring(tags)) return 'none';
  const access = readAccess(tags.bicycle) ?? accessWithoutBicycleTag(kind, tags);
  return kind === 'steps' && access !== 'none' ? 'push' : access;
}

/** How a bicycle gets past a barrier node: 'ride', 'push' or 'none'. */
export function barrierAccess(tags) {
  const access = readAccess(tags.bicycle) ?? generalAccess(tags);
  if (access === 'none' || access === 'push') return access;
  if (readAccess(tags.bicycle)) return 'ride';
  if (CLOSED_BARRIERS.has(tags.barrier) && !access) return 'none';
  return BARRIERS_TO_LIFT_OVER.has(tags.barrier) ? 'push' : 'ride';
}
