import { dashes, dots, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const WIDTH_BY_TRAFFIC = { none: 2, light: 2.1, moderate: 2, heavy: 2.4 };
const GRAVEL_WIDTH = 1;
const LINK_WIDTH = 1.1;
const EDGES_WIDTH = 1;

const DASHES_BY_SURFACE = { firm: [5.4, 1.6], rough: [2.4, 3.2], unknown: [6, 1.8, 1.2, 1.8] };

// One tick in the middle of each dash of a firm surface.
const SLEEPERS = [0, 2.1, 1.2, 3.7];

const waysOf = (...ranks) => `
  SELECT * FROM geo.map_ways
  WHERE geom && !bbox! AND rank IN ('${ranks.join("', '")}') AND is_tunnel IS NOT TRUE
  ORDER BY is_link DESC, traffic DESC, geom`;

/** Colour says how much traffic there is, and the pattern what the surface is like. */
function bySurface(match, width) {
  const colour = palette.traffic[match.traffic];
  return [
    ...Object.entries(DASHES_BY_SURFACE).map(([surface, pattern]) =>
      rule({ ...match, surface }, dashes(colour, width, pattern)),
    ),
    rule(match, line(colour, width)),
  ];
}

const brokenEdges = colour =>
  [-1.4, 1.4].map(offset => dashes(colour, 0.8, [2.5, 1.8], { offset }));

export const tunnels = {
  name: 'tunnels',
  sql: 'SELECT * FROM geo.map_ways WHERE geom && !bbox! AND is_tunnel ORDER BY geom',
  passes: [
    pass([
      rule({ rank: 'closed' }, ...brokenEdges(palette.closedEdge)),
      ...Object.entries({ ...palette.traffic, ...palette.roadEdge }).map(([traffic, colour]) =>
        rule({ traffic }, ...brokenEdges(colour)),
      ),
    ]),
  ],
};

export const lesserWays = {
  name: 'lesserWays',
  sql: waysOf('hairline', 'street', 'ferry'),
  passes: [
    pass([
      rule({ rank: 'hairline' }, dashes(palette.hairline, 0.55, [2.4, 1])),
      rule({ rank: 'street' }, line(palette.streetEdge, 1.8)),
      rule({ rank: 'ferry' }, dashes(palette.waterText, 1.1, [4, 2.5])),
    ]),
    pass([rule({ rank: 'street' }, line(palette.white, 1.1))]),
  ],
};

export const closedRoads = {
  name: 'closedRoads',
  sql: waysOf('closed'),
  passes: [
    pass([
      rule({ is_link: true }, line(palette.closedEdge, LINK_WIDTH + 0.8)),
      rule({}, line(palette.closedEdge, 3.2)),
    ]),
    pass([
      rule({ is_link: true }, line(palette.closed, LINK_WIDTH)),
      rule({}, line(palette.closed, 2.2)),
    ]),
  ],
};

export const quietWays = {
  name: 'quietWays',
  sql: waysOf('quiet', 'gravel'),
  passes: [
    pass([rule({ rank: 'quiet' }, line(palette.white, WIDTH_BY_TRAFFIC.light + 1.1))]),
    pass([rule({ is_rail_trail: true }, dashes(palette.traffic.none, 7, SLEEPERS))]),
    pass([
      ...['none', 'light'].flatMap(traffic => [
        ...bySurface({ traffic, rank: 'gravel' }, GRAVEL_WIDTH),
        ...bySurface({ traffic }, WIDTH_BY_TRAFFIC[traffic]),
      ]),
    ]),
  ],
};

export const busyRoads = {
  name: 'busyRoads',
  sql: waysOf('busy'),
  passes: [
    pass(
      Object.entries(palette.roadEdge).flatMap(([traffic, colour]) => [
        rule({ traffic, is_link: true }, line(colour, LINK_WIDTH + EDGES_WIDTH)),
        rule({ traffic }, line(colour, WIDTH_BY_TRAFFIC[traffic] + EDGES_WIDTH)),
      ]),
    ),
    pass([
      ...Object.keys(palette.roadEdge).flatMap(traffic => [
        rule({ traffic, is_link: true }, line(palette.traffic[traffic], LINK_WIDTH)),
        ...bySurface({ traffic }, WIDTH_BY_TRAFFIC[traffic]),
      ]),
    ]),
  ],
};

// Mapnik counts an offset to the right of a line's direction.
const dotsAt = offset => dots(palette.traffic.none, 2, 3.4, { offset });

export const roadsidePaths = {
  name: 'roadsidePaths',
  sql: 'SELECT side, geom FROM geo.map_roadside_paths WHERE geom && !bbox! ORDER BY geom, side',
  passes: [pass([rule({ side: 'left' }, dotsAt(-3.3)), rule({ side: 'right' }, dotsAt(3.3))])],
};
