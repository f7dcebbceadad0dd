/** Ways as a sheet reads them, with their points in dp. One dp is 19 m here, at the equator. */

export const AREA = [-512, -512, 512, 512];

const USUAL = { access: 'ride', surface: 'paved', traffic: 'none', network: null, routes: [] };

const wayOf = facts => (points, moreFacts) => ({ ...USUAL, ...facts, ...moreFacts, points });

export const road = wayOf({ kind: 'secondary', traffic: 'heavy' });
export const lane = wayOf({ kind: 'unclassified', traffic: 'light' });
export const street = wayOf({ kind: 'residential', traffic: 'light' });
export const cycleway = wayOf({ kind: 'cycleway' });
export const track = wayOf({ kind: 'track', surface: 'firm' });

/** Points along a line from west to east. */
export const eastwards = (y, ...xs) => xs.map(x => [x, y]);

export const northwards = (x, ...ys) => ys.map(y => [x, y]);
