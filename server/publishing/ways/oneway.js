const DIRECTIONS = new Map([
  ['yes', 1],
  ['true', 1],
  ['1', 1],
  ['-1', -1],
  ['reverse', -1],
  ['no', 0],
]);
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:left', 'cycleway:right', 'cycleway:both'];

function isClosedTowards(direction, tags) {
  const vehicleAccess = tags.bicycle ? undefined : tags[`vehicle:${direction}`];
  return (tags[`bicycle:${direction}`] ?? vehicleAccess) === 'no';
}

function hasContraflow(tags, carDirection) {
  return CYCLEWAY_KEYS.some(key => {
    if (tags[key] === 'no' || tags[key] === 'separate') return false;
    const direction = DIRECTIONS.get(tags[`${key}:oneway`]) ?? carDirection;
    return tags[key]?.startsWith('opposite') || direction !== carDirection;
  });
}

/** The direction in which bicycles may ride: 1 along the way, -1 against it, 0 both. */
export function bicycleOneway(tags) {
  const ownDirection = DIRECTIONS.get(tags['oneway:bicycle']);
  if (ownDirection !== undefined) return ownDirection;
  if (isClosedTowards('backward', tags)) return 1;
  if (isClosedTowards('forward', tags)) return -1;

  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const carDirection = DIRECTIONS.get(tags.oneway) ?? (isRoundabout ? 1 : 0);
  return carDirection === 0 || hasContraflow(tags, carDirection) ? 0 : carDirection;
}
