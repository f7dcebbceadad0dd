const WORST_FIRST = ['rough', 'firm', 'paved'];

const SURFACES = {
  paved: ['asphalt', 'paved', 'concrete', 'paving_stones', 'chipseal', 'bricks', 'metal', 'wood'],
  firm: ['compacted', 'fine_gravel', 'gravel', 'pebblestone', 'shells'],
  rough: [
    'ground',
    'dirt',
    'earth',
    'soil',
    'clay',
    'grass',
    'grass_paver',
    'sand',
    'mud',
    'rock',
    'stepping_stones',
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
const KINDS_WITHOUT_USUAL_SURFACE = ['track', 'path', 'bridleway', 'ferry'];

/** The surface of a way whose tags name none that is listed here. */
function guessSurface(kind, materials) {
  const isOddMaterial = materials.some(material => material !== 'unpaved');
  return isOddMaterial || KINDS_WITHOUT_USUAL_SURFACE.includes(kind) ? 'unknown' : 'paved';
}

/** 'paved', 'firm', 'rough' or 'unknown': the worst that any of the way's tags says. */
export function waySurface(kind, tags) {
  // Mappers write "gravel;grass" and "concrete:plates".
  const materials = tags.surface?.split(/\s*[;:,/]\s*/) ?? [];
  const tagged = WORST_FIRST.find(
    surface =>
      materials.some(material => SURFACES[surface].includes(material)) ||
      TRACK_TYPES[surface].includes(tags.tracktype) ||
      SMOOTHNESS[surface].includes(tags.smoothness),
  );
  const surface = tagged ?? guessSurface(kind, materials);
  // "Unpaved" covers anything from fine gravel to mud, so it only rules paving out.
  return surface === 'paved' && materials.includes('unpaved') ? 'firm' : surface;
}
