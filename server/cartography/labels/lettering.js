import { openSync } from 'fontkit';
import { fonts } from '../fonts.js';
import { palette } from '../palette.js';

const LINE_HEIGHT = 1.15;
const MAX_LINE_CHARS = 15;

const onLand = (font, size, colour, letterSpacing) => ({
  font,
  size,
  colour,
  letterSpacing,
  halo: palette.paper,
});

/** How each kind of text is set. Placing a label and drawing it both go by this. */
export const LETTERING = {
  city: onLand(fonts.bold, 19, palette.ink, 0.4),
  town: onLand(fonts.bold, 15.5, palette.ink, 0.2),
  village: onLand(fonts.semiBold, 12.5, palette.ink),
  suburb: onLand(fonts.semiBold, 10.5, palette.softInk, 0.4),
  hamlet: onLand(fonts.medium, 10, palette.softInk),
  peak: onLand(fonts.italic, 10, palette.softInk),
  largeLake: onLand(fonts.italic, 14, palette.waterText, 1),
  lake: onLand(fonts.italic, 11, palette.waterText),
  river: onLand(fonts.italic, 11, palette.waterText, 0.8),
  route: onLand(fonts.italic, 10.5, palette.shield.regional, 0.2),
  road: onLand(fonts.semiBold, 8.5, palette.softInk),
  contour: { font: fonts.italic, size: 8.5, colour: palette.contourText, halo: palette.veil },
  shield: { font: fonts.bold, size: 9, colour: palette.white },
  junction: { font: fonts.bold, size: 9.5, colour: palette.shield.regional },
};

const faces = new Map(Object.values(fonts).map(font => [font, openSync(font.file)]));

function widthOf(line, { font, size, letterSpacing = 0 }) {
  const face = faces.get(font);
  const advance = glyph => (glyph.advanceWidth / face.unitsPerEm) * size + letterSpacing;
  return face.glyphsForString(line).reduce((width, glyph) => width + advance(glyph), 0);
}

/** The [width, height] in dp that a text takes up. */
export function measureText(text, lettering) {
  const lines = text.split('\n');
  const width = Math.max(...lines.map(line => widthOf(line, lettering)));
  return [width, lines.length * lettering.size * LINE_HEIGHT];
}

/** A name without an addition in brackets, which sets it apart in a list but not on a map. */
export const shortName = name => name.replace(/\s+[([].*/s, '').replace(/\s+/g, ' ');

/** A long name on two lines, broken at the space or hyphen nearest to its middle. */
export function wrapName(name) {
  const breaks = [...name.matchAll(/[ -](?=.)/g)].map(match => match.index + 1);
  if (name.length <= MAX_LINE_CHARS || breaks.length === 0) return name;
  const offCentre = at => Math.abs(at - name.length / 2);
  const [at] = breaks.sort((one, other) => offCentre(one) - offCentre(other));
  return `${name.slice(0, at).trimEnd()}\n${name.slice(at)}`;
}
