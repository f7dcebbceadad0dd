import { dashes, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const plain = { colour: palette.white, edge: palette.streetEdge };

// From the least to the greatest, with their widths at zoom 14.
const ROADS = [
  { kinds: ['driveway'], ...plain, width: 0.7, minZoom: 16 },
  { kinds: ['service'], ...plain, width: 1.2, minZoom: 14 },
  { kinds: ['residential', 'living_street', 'pedestrian'], ...plain, width: 2.6, minZoom: 13 },
  { kinds: ['unclassified'], ...plain, width: 2.8, minZoom: 12 },
  { kinds: ['tertiary'], ...palette.road.minor, width: 3.6, minZoom: 10 },
  { kinds: ['secondary'], ...palette.road.middle, width: 4, minZoom: 9 },
  { kinds: ['primary', 'trunk'], ...palette.road.major, width: 4.4, minZoom: 7 },
  { kinds: ['motorway'], colour: palette.closed, edge: palette.closedEdge, width: 4.4, minZoom: 5 },
];
const PATH_KINDS = ['path', 'footway', 'bridleway'];
const MIN_TRACK_ZOOM = 13;
const MIN_PATH_ZOOM = 14;

const listOf = kinds => `ARRAY['${kinds.join("', '")}']`;
const roadsAt = z => ROADS.filter(road => z >= road.minZoom);

/** How much wider than at zoom 14 a line is drawn. */
export const widthScale = z => 1.5 ** (z - 14);

export function streets(z) {
  const roads = roadsAt(z);
  const kinds = listOf([
    ...(z >= MIN_PATH_ZOOM ? [...PATH_KINDS, 'steps'] : []),
    ...(z >= MIN_TRACK_ZOOM ? ['track', 'cycleway'] : []),
    ...roads.flatMap(road => road.kinds),
  ]);
  const scale = widthScale(z);
  const pathWidth = 0.8 * Math.sqrt(scale);

  return {
    name: 'streets',
    sql: `
      SELECT kind, is_tunnel, geom FROM geo.ways WHERE geom && !bbox! AND kind = ANY(${kinds})
      ORDER BY is_tunnel DESC, is_bridge, is_link DESC, array_position(${kinds}, kind)`,
    passes: [
      pass([
        ...roads.flatMap(({ kinds: kind, edge, width }) => [
          rule({ kind, is_tunnel: true }, dashes(edge, width * scale + 1, [3, 3])),
          rule({ kind }, line(edge, width * scale + 1)),
        ]),
        rule({ kind: 'cycleway' }, line(palette.traffic.none, pathWidth)),
        rule({ kind: 'track' }, dashes(palette.contourText, pathWidth, [5, 2])),
        rule({ kind: 'steps' }, dashes(palette.hairline, 3 * pathWidth, [1, 1.2])),
        rule({ kind: PATH_KINDS }, dashes(palette.hairline, 0.8 * pathWidth, [2.5, 1.5])),
      ]),
      pass(
        roads.map(({ kinds: kind, colour, width }) => rule({ kind }, line(colour, width * scale))),
      ),
    ],
  };
}

/** Rivers, railways and main roads from an overview's table, as single lines. */
export function overviewLines(z, table) {
  const roads = roadsAt(z);
  const kinds = listOf([
    'river',
    ...(z >= 8 ? ['railway'] : []),
    ...roads.flatMap(road => road.kinds),
  ]);
  const scale = 1.2 ** (z - 11);
  return {
    name: 'overviewLines',
    sql: `
      SELECT kind, geom FROM geo.${table} WHERE geom && !bbox! AND kind = ANY(${kinds})
      ORDER BY array_position(${kinds}, kind)`,
    passes: [
      pass([
        rule({ kind: 'river' }, line(palette.waterLine, 1.2 * scale)),
        rule({ kind: 'railway' }, line(palette.railway, 0.7 * scale)),
        ...roads.map(({ kinds: kind, edge, width }) =>
          rule({ kind }, line(edge, (width - 2.7) * scale)),
        ),
      ]),
    ],
  };
}

/** Every track and tram line, for the zooms that have room for them. */
export const tracks = {
  name: 'tracks',
  sql: `
    SELECT geom FROM geo.lines WHERE geom && !bbox! AND NOT tags ? 'tunnel'
      AND tags->>'railway' IN ('rail', 'light_rail', 'narrow_gauge', 'tram', 'funicular')`,
  passes: [pass([rule({}, line(palette.hairline, 0.7))])],
};
