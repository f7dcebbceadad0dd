// What a rider with luggage minds, in one unit: metres of a perfect way (paved, car-free,
// signposted and flat). A surcharge of 1 a metre means "I would ride twice as far to avoid this".

/** Added to the 1 that every metre costs. They add up, so a sign makes no bad way good. */
export const SURCHARGE_PER_METRE = {
  unsigned: 0.52,
  surface: { paved: 0, firm: 0.17, unknown: 1, rough: 3.6 },
  traffic: { none: 0, light: 0.03, moderate: 0.25, heavy: 1.8 },
  access: { ride: 0, farm: 0.3, sidepath: 4, push: 0 },
  kind: {
    trunk: 4,
    primary: 1,
    driveway: 1,
    path: 0.2,
    footway: 0.2,
    pedestrian: 0.5,
    living_street: 0.2,
  },
  passage: { ride: 0, pushing: 6, steps: 20, ferry: 4 },
};

/** The share of the traffic surcharge that is left on a road with its own cycle track or lane. */
export const TRAFFIC_SHARE_BESIDE = { track: 0.15, lane: 0.4, none: 1 };

/** Paid once on each edge: for getting off, for unloading the bike, for waiting at the landing. */
export const ENTRY_COST_M = { ride: 0, pushing: 40, steps: 600, ferry: 3000 };

/** A stile, a kissing gate or the like. */
export const AWKWARD_BARRIER_COST_M = 200;

/** A metre of height costs `gentleM`, and `steepM` more for each percent above `easyPercent`. */
export const CLIMB_COST = { gentleM: 32, steepM: 8, easyPercent: 3, maxPercent: 15 };
