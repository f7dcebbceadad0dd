import { createRequire } from 'node:module';
import { SIGN_DP } from '../labels/signSizes.js';
import { marker, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const { resolve } = createRequire(import.meta.url);
const maki = name => resolve(`@mapbox/maki/icons/${name}.svg`);
const own = name => resolve(`../symbols/${name}.svg`);

const badge = (file, ground, figure) => [
  marker({ file: own('badge'), width: SIGN_DP.service + 0.6, fill: figure }),
  marker({ file: own('badge'), width: SIGN_DP.service - 0.8, fill: ground }),
  marker({ file, transform: 'scale(0.66)', fill: figure }),
];
const solid = (file, colour) => badge(file, colour, palette.white);
const outlined = (file, colour) => badge(file, palette.white, colour);

// What a day's ride depends on is solid. What is merely welcome is outlined.
const SYMBOLS = {
  station: solid(maki('rail'), palette.railway),
  campsite: solid(maki('campsite'), palette.service),
  repair: solid(own('spanner'), palette.service),
  ferry: solid(maki('ferry'), palette.waterText),
  steps: outlined(own('steps'), palette.warning),
  lodging: outlined(maki('lodging'), palette.service),
  food: outlined(maki('restaurant'), palette.service),
  shop: outlined(maki('grocery'), palette.service),
  shelter: outlined(own('shelter'), palette.service),
  water: outlined(maki('drinking-water'), palette.waterText),
  bathing: outlined(maki('swimming'), palette.waterText),
  viewpoint: outlined(own('viewpoint'), palette.softInk),
  castle: outlined(maki('castle'), palette.softInk),
  summit: [marker({ file: maki('triangle'), width: 7, fill: palette.softInk })],
  climb: [marker({ file: own('climb'), transform: 'rotate([angle])' })],
  steep: [marker({ file: own('steep'), transform: 'rotate([angle])' })],
};

export const symbolRules = Object.entries(SYMBOLS).map(([kind, parts]) => rule({ kind }, ...parts));
