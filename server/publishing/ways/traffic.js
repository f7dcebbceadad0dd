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
const CALMER = { light: 'light', moderate: 'light', heavy: 'moderate' };
const BUSIER = { light: 'moderate', moderate: 'heavy', heavy: 'heavy' };
const CLOSED_TO_CARS = /^(no|agricultural|forestry)\b/;
const CALMED_KMH = 30;
const FAST_KMH = 80;
const MANY_LANES = 3;

/** An estimate of a way's motor traffic: 'none', 'light', 'moderate' or 'heavy'. */
export function wayTraffic(kind, tags) {
  const traffic = TRAFFIC_BY_KIND[kind];
  if (!traffic || CLOSED_TO_CARS.test(tags.motorcar ?? tags.motor_vehicle)) return 'none';

  // A limit is written as "30" or as "DE:zone30".
  const limitKmh = Number(tags.maxspeed?.match(/\d+$/)?.[0]);
  if (limitKmh <= CALMED_KMH) return CALMER[traffic];

  // The rural limit holds on the smallest lane too, so speed alone says little.
  const isBuiltForSpeed = Number(tags.lanes) > 1 || ['yes', '-1'].includes(tags.oneway);
  const isFastRoad = limitKmh >= FAST_KMH && isBuiltForSpeed;
  const isNumberedLane = kind === 'unclassified' && tags.ref !== undefined;
  return isFastRoad || isNumberedLane || Number(tags.lanes) >= MANY_LANES
    ? BUSIER[traffic]
    : traffic;
}
