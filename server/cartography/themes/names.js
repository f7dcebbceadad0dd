import { LETTERING } from '../labels/lettering.js';
import { rule, text } from '../mapnik/styling.js';

const UPRIGHT_KINDS = ['city', 'town', 'village', 'suburb', 'hamlet', 'peak', 'lake', 'largeLake'];
const CURVED_KINDS = ['river', 'route', 'road', 'contour'];

/** The import has found room for this text, so Mapnik must not leave it out. */
export const placedText = (lettering, attributes) =>
  text(lettering, { 'allow-overlap': true, ...attributes });

export const nameRules = [
  ...UPRIGHT_KINDS.map(kind => rule({ kind }, placedText(LETTERING[kind]))),
  ...CURVED_KINDS.map(kind =>
    rule({ kind }, placedText(LETTERING[kind], { placement: 'line', 'max-char-angle-delta': 45 })),
  ),
];
