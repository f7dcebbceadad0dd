const LEVELS = ['none', 'light', 'moderate', 'heavy'];
const TRAFFIC_BY_KIND = {
  motorway: 'heavy',
  trunk: 'heavy',
  primary: 'heavy',
  secondary: 'heavy',
  tertiary: 'moderate',
  unclassified: 'light',
  residential: 'light',
  living_street: 'light',
  service: 'light',
  driveway: 'light',
};
const CALMED_KMH = 30;
const MANY_LANES = 3;

/** An estimate of a way's motor traffic: 'none', 'light', 'moderate' or 'heavy'. */
export function wayTraffic(kind, tags) {
  const traffic = TRAFFIC_BY_KIND[kind];
  if (!traffic || (tags.motorcar ?? tags.motor_vehicle) === 'no') return 'none';

  const level = LEVELS.indexOf(traffic);
  if (Number(tags.maxspeed) <= CALMED_KMH) return LEVELS[Math.max(level - 1, 1)];

  const isNumberedLane = kind === 'unclassified' && tags.ref !== undefined;
  const isBusier = isNumberedLane || Number(tags.lanes) >= MANY_LANES;
  return isBusier ? LEVELS[Math.min(level + 1, LEVELS.length - 1)] : traffic;
}
