import { fill, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const MAX_DITCH_WIDTH_M = 16;

/** Rivers, canals and streams, `scale` times as wide as on the cycle map. */
export const waterways = (scale = 1) => ({
  name: 'waterways',
  sql: `
    SELECT tags->>'waterway' AS kind, geom FROM geo.lines
    WHERE geom && !bbox! AND tags->>'waterway' IN ('river', 'canal', 'stream')
      AND (NOT tags ? 'tunnel' OR ST_Length(geom) < 100)
    ORDER BY osm_id`,
  passes: [
    pass([
      rule({ kind: 'river' }, line(palette.waterLine, 2.6 * scale)),
      rule({ kind: 'canal' }, line(palette.waterLine, 1 * scale)),
      rule({ kind: 'stream' }, line(palette.waterLine, 0.55 * scale)),
    ]),
    pass([rule({ kind: 'river' }, line(palette.water, 2.6 * scale - 1))]),
  ],
});

export const waters = (table = 'map_cover', seaTable = 'sea') => ({
  name: 'waters',
  sql: `
    SELECT 2 * ST_Area(geom) > ${MAX_DITCH_WIDTH_M} * ST_Perimeter(geom) AS has_shore, geom
    FROM geo.${table} WHERE geom && !bbox! AND cover = 'water'
    UNION ALL SELECT true, geom FROM geo.${seaTable} WHERE geom && !bbox!
    ORDER BY geom`,
  // The fill covers the inner half of each outline, and all of it where two waters meet.
  passes: [
    pass([rule({ has_shore: true }, line(palette.waterLine, 1.3))]),
    pass([
      rule({ has_shore: true }, fill(palette.water), line(palette.water, 0.5)),
      rule({}, fill(palette.water)),
    ]),
  ],
});
