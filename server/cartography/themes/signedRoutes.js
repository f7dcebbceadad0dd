import { LETTERING } from '../labels/lettering.js';
import { SIGN_DP } from '../labels/signSizes.js';
import { line, marker, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';
import { own } from '../symbols/symbolFiles.js';
import { placedText } from './names.js';

const BAND_WIDTHS = { local: 8.5, regional: 10.5, national: 12 };

export const routeBands = {
  name: 'routeBands',
  sql: `
    SELECT network, geom FROM geo.map_bands WHERE geom && !bbox!
    ORDER BY array_position(ARRAY['local', 'regional', 'national'], network), geom`,
  // The pass is translucent as a whole, so bands do not darken where they meet.
  passes: [
    pass(
      Object.entries(BAND_WIDTHS).map(([network, width]) =>
        rule({ network }, line(palette.band[network], width)),
      ),
      { opacity: 0.5 },
    ),
  ],
};

function shieldRule(network) {
  const colour = palette.shield[network];
  const [ground, letters] = network === 'local' ? [palette.white, colour] : [colour, palette.white];
  return rule(
    { kind: network },
    line(letters, SIGN_DP.shieldHeight + 0.6),
    line(ground, SIGN_DP.shieldHeight - 1),
    placedText({ ...LETTERING.shield, colour: letters }),
  );
}

const RING_WIDTH = 1.5;

export const signpostRules = [
  ...Object.keys(BAND_WIDTHS).map(shieldRule),
  rule(
    { kind: 'junction' },
    marker({ file: own('disc'), width: SIGN_DP.junction, fill: LETTERING.junction.colour }),
    marker({ file: own('disc'), width: SIGN_DP.junction - 2 * RING_WIDTH, fill: palette.white }),
    placedText(LETTERING.junction),
  ),
];
