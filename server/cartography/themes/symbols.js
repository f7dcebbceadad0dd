import { SIGN_DP } from '../labels/signSizes.js';
import { marker, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';
import { maki, own } from '../symbols/symbolFiles.js';

/** What a day's ride depends on is solid on the cycle map. What is merely welcome is outlined. */
export const SIGNS = {
  station: { file: maki('rail'), colour: palette.railway, isSolid: true },
  campsite: { file: maki('campsite'), colour: palette.service, isSolid: true },
  repair: { file: own('spanner'), colour: palette.service, isSolid: true },
  ferry: { file: maki('ferry'), colour: palette.waterText, isSolid: true },
  steps: { file: own('steps'), colour: palette.warning },
  lodging: { file: maki('lodging'), colour: palette.service },
  food: { file: maki('restaurant'), colour: palette.service },
  shop: { file: maki('grocery'), colour: palette.service },
  shelter: { file: own('shelter'), colour: palette.service },
  water: { file: maki('drinking-water'), colour: palette.waterText },
  bathing: { file: maki('swimming'), colour: palette.waterText },
  viewpoint: { file: own('viewpoint'), colour: palette.softInk },
  castle: { file: maki('castle'), colour: palette.softInk },
};

function badgeRule([kind, { file, colour, isSolid }]) {
  const [ground, figure] = isSolid ? [colour, palette.white] : [palette.white, colour];
  return rule(
    { kind },
    marker({ file: own('badge'), width: SIGN_DP.service + 0.6, fill: figure }),
    marker({ file: own('badge'), width: SIGN_DP.service - 0.8, fill: ground }),
    marker({ file, transform: 'scale(0.66)', fill: figure }),
  );
}

const chevronRule = kind =>
  rule({ kind }, marker({ file: own(kind), transform: 'rotate([angle])' }));

export const symbolRules = [
  ...Object.entries(SIGNS).map(badgeRule),
  ...['climb', 'steep'].map(chevronRule),
  rule({ kind: 'summit' }, marker({ file: maki('triangle'), width: 7, fill: palette.softInk })),
];
