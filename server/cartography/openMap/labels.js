import { fonts } from '../fonts.js';
import { LETTERING } from '../labels/lettering.js';
import { marker, pass, rule, text } from '../mapnik/styling.js';
import { palette } from '../palette.js';
import { SIGNS } from '../themes/symbols.js';

const ZOOMS_BY_TYPE = {
  city: [5, 14],
  town: [8, 15],
  village: [11, 16],
  suburb: [13, 16],
  hamlet: [14, 18],
  peak: [14, 18],
  lake: [14, 18],
};

// Each block sees this far into the next, so both agree on a label that lies across their edge.
const REACH_DP = 128;

const small = (font, size, colour) => ({ font, size, colour, halo: palette.white });

// Where a name falls along a line depends on the block, so it must not cross the block's edge.
const ALONG_LINE = { placement: 'line', 'avoid-edges': true, spacing: 300, 'repeat-distance': 150 };

export function placeNames(z, table) {
  const types = Object.entries(ZOOMS_BY_TYPE)
    .filter(([, [first, last]]) => z >= first && z <= last)
    .map(([type]) => type);
  const shrink = Math.min(1, 0.94 ** (13 - z));
  function nameRule(type) {
    const size = Math.max(10, LETTERING[type].size * shrink);
    return rule({ type }, text({ ...LETTERING[type], size }, { margin: 9, 'wrap-width': 70 }));
  }
  return {
    name: 'placeNames',
    sql: `
      SELECT type, split_part(name, ' (', 1) AS text, geom FROM geo.${table}
      WHERE geom && !bbox! AND type IN ('${types.join("', '")}') ORDER BY importance DESC, id`,
    reachDp: REACH_DP,
    passes: [pass(types.map(nameRule))],
  };
}

export const lineNames = {
  name: 'lineNames',
  sql: `
    SELECT * FROM (
      SELECT is_water, text, (ST_Dump(ST_LineMerge(ST_Collect(geom)))).geom FROM (
        SELECT false AS is_water, coalesce(name, ref) AS text, geom FROM geo.ways
        WHERE geom && !bbox!
        UNION ALL
        SELECT true, tags->>'name', geom FROM geo.lines
        WHERE geom && !bbox! AND tags->>'waterway' IN ('river', 'canal', 'stream') AND NOT tags ? 'tunnel'
      ) AS lines
      WHERE text IS NOT NULL GROUP BY is_water, text
    ) AS joined
    ORDER BY ST_Length(geom) DESC`,
  passes: [
    pass([
      rule({ is_water: true }, text(LETTERING.river, { ...ALONG_LINE, clip: true })),
      rule({}, text(small(fonts.regular, 10.5, palette.ink), ALONG_LINE)),
    ]),
  ],
};

export const serviceSigns = {
  name: 'serviceSigns',
  sql: 'SELECT type, geom FROM geo.services WHERE geom && !bbox! ORDER BY id',
  reachDp: REACH_DP,
  passes: [
    pass(
      Object.entries(SIGNS).map(([type, { file, colour }]) =>
        rule(
          { type },
          marker({
            file,
            fill: colour,
            transform: 'scale(0.85)',
            'allow-overlap': false,
            'ignore-placement': false,
          }),
        ),
      ),
    ),
  ],
};

export const serviceNames = {
  name: 'serviceNames',
  sql: 'SELECT name AS text, geom FROM geo.services WHERE geom && !bbox! AND name IS NOT NULL',
  passes: [
    pass([
      rule(
        {},
        text(small(fonts.medium, 9.5, palette.service), {
          dy: 9,
          'wrap-width': 55,
          'avoid-edges': true,
        }),
      ),
    ]),
  ],
};
