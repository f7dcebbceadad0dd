const KINDS = new Set([
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
  'cycleway',
  'path',
  'footway',
  'pedestrian',
  'bridleway',
  'steps',
]);
const NOT_IN_USE_KEYS = ['proposed', 'construction', 'disused', 'abandoned'];
const SIGNED = new Set(['designated', 'official']);
const DRIVEWAYS = new Set(['driveway', 'parking_aisle', 'drive-through']);

// Ways with a blue cycle or walking sign are often mapped as paths.
function pathKind(tags) {
  if (SIGNED.has(tags.bicycle)) return 'cycleway';
  return SIGNED.has(tags.foot) ? 'footway' : 'path';
}

/** The class of a way, or null for one that is not there to use: planned, disused or a platform. */
export function wayKind(tags) {
  if (NOT_IN_USE_KEYS.some(key => tags[key] === 'yes')) return null;
  if (tags.route === 'ferry') return 'ferry';
  if (tags.man_made === 'pier' && !tags.highway) return 'footway';
  if (tags.highway === 'path') return pathKind(tags);
  if (tags.highway === 'road') return 'unclassified';
  if (tags.highway === 'service' && DRIVEWAYS.has(tags.service)) return 'driveway';
  const kind = tags.highway?.replace(/_link$/, '');
  return KINDS.has(kind) ? kind : null;
}
