const VALUES_BY_ACCESS = {
  ride: ['yes', 'designated', 'official', 'permissive', 'destination', 'optional_sidepath'],
  farm: ['agricultural', 'forestry', 'delivery', 'customers', 'residents', 'discouraged'],
  sidepath: ['use_sidepath'],
  push: ['dismount'],
  none: ['no', 'private', 'military', 'permit', 'emergency', 'psv', 'bus'],
};
const WALKING_KINDS = ['footway', 'pedestrian', 'bridleway'];
const AWKWARD_BARRIERS = ['stile', 'turnstile', 'kissing_gate', 'log', 'debris'];
const CLOSED_BARRIERS = ['fence', 'wall', 'hedge', 'ditch', 'full-height_turnstile'];
const FIRST_HARD_MTB_GRADE = 2;

/** Of several values, as in "agricultural;destination", the most generous one counts. */
function readAccess(value = '') {
  const parts = value.split(/\s*;\s*/);
  return Object.keys(VALUES_BY_ACCESS).find(access =>
    parts.some(part => VALUES_BY_ACCESS[access].includes(part)),
  );
}

const generalAccess = tags => readAccess(tags.vehicle) ?? readAccess(tags.access);

function isTooHardForTouring(tags) {
  return (
    /mountain|alpine/.test(tags.sac_scale) ||
    Number.parseInt(tags['mtb:scale'], 10) >= FIRST_HARD_MTB_GRADE ||
    tags.smoothness === 'impassable'
  );
}

function accessWithoutBicycleTag(kind, tags) {
  const access = generalAccess(tags) ?? 'ride';
  return access !== 'none' && WALKING_KINDS.includes(kind) ? 'push' : access;
}

/**
 * Whether a bicycle may use a way: 'ride', 'farm' (open to farm traffic only), 'sidepath' (the path
 * beside it is compulsory), 'push' or 'none'. The most specific tag wins.
 */
export function wayAccess(kind, tags) {
  if (kind === 'motorway' || tags.motorroad === 'yes' || isTooHardForTouring(tags)) return 'none';
  const access = readAccess(tags.bicycle) ?? accessWithoutBicycleTag(kind, tags);
  return kind === 'steps' && access !== 'none' ? 'push' : access;
}

/** How a bicycle gets past a barrier node: 'ride', 'push' or 'none'. */
export function barrierAccess(tags) {
  const bicycleAccess = readAccess(tags.bicycle);
  const access = bicycleAccess ?? (tags.locked === 'yes' ? 'none' : generalAccess(tags));
  if (access === 'none' || access === 'push') return access;
  if (!access && CLOSED_BARRIERS.includes(tags.barrier)) return 'none';
  return !bicycleAccess && AWKWARD_BARRIERS.includes(tags.barrier) ? 'push' : 'ride';
}
