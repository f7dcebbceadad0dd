const WORST_FIRST = ['rough', 'firm', 'paved'];

const SURFACES = {
  paved: [
    'asphalt',
    'paved',
    'concrete',
    'concrete:plates',
    'concrete:lanes',
    'paving_stones',
    'chipseal',
    'bricks',
    'metal',
    'wood',
  ],
  firm: ['compacted', 'fine_gravel', 'gravel', 'unpaved', 'pebblestone', 'shells'],
  rough: [
    'ground',
    'dirt',
    'earth',
    'grass',
    'grass_paver',
    'sand',
    'mud',
    'rock',
    'woodchips',
    'sett',
    'cobblestone',
    'unhewn_cobblestone',
  ],
};
const TRACK_TYPES = { paved: ['grade1'], firm: ['grade2'], rough: ['grade3', 'grade4', 'grade5'] };
const SMOOTHNESS = {
  paved: ['excellent', 'good'],
  firm: ['bad'],
  rough: ['very_bad', 'horrible', 'very_horrible', 'impassable'],
};
const KINDS_OFTEN_UNPAVED = new Set(['track', 'path', 'bridleway']);

/** 'paved', 'firm', 'rough' or 'unknown': the worst that any of the way's tags says. */
export function waySurface(kind, tags) {
  const tagged = WORST_FIRST.find(
    surface =>
      SURFACES[surface].includes(tags.surface) ||
      TRACK_TYPES[surface].includes(tags.tracktype) ||
      SMOOTHNESS[surface].includes(tags.smoothness),
  );
  if (tagged) return tagged;

  const isSignedCyclePath = kind === 'path' && tags.bicycle === 'designated';
  return KINDS_OFTEN_UNPAVED.has(kind) && !isSignedCyclePath ? 'unknown' : 'paved';
}
