/**
 * The vocabulary of the themes. Each function makes one element of Mapnik's XML, and passes further
 * attributes on under Mapnik's own names. Lengths are in dp.
 */

/** An XML element, in the shape that fast-xml-parser builds from. */
export const element = (name, attributes, children = []) => ({
  [name]: typeof children === 'string' ? [{ '#text': children }] : children,
  ':@': attributes,
});

export const fill = (colour, attributes) =>
  element('PolygonSymbolizer', { fill: colour, ...attributes });

export const line = (colour, width, attributes) =>
  element('LineSymbolizer', {
    stroke: colour,
    'stroke-width': width,
    'stroke-linejoin': 'round',
    'stroke-linecap': 'round',
    ...attributes,
  });

export const dashes = (colour, width, pattern, attributes) =>
  line(colour, width, {
    'stroke-dasharray': pattern.join(),
    'stroke-linecap': 'butt',
    ...attributes,
  });

export const dots = (colour, width, spacing, attributes) =>
  line(colour, width, { 'stroke-dasharray': `0.01,${spacing}`, ...attributes });

export const marker = attributes =>
  element('MarkersSymbolizer', { 'allow-overlap': true, 'ignore-placement': true, ...attributes });

/** Sets a feature's `text` column. */
export const text = ({ font, size, colour, halo, letterSpacing = 0 }, attributes) =>
  element(
    'TextSymbolizer',
    {
      'face-name': font.faceName,
      size,
      fill: colour,
      'character-spacing': letterSpacing,
      'line-spacing': -0.2 * size,
      ...(halo && { 'halo-fill': halo, 'halo-radius': 1.4 }),
      ...attributes,
    },
    '[text]',
  );

function filterOf(match) {
  const literal = value => (typeof value === 'string' ? `'${value}'` : value);
  const anyOf = ([column, values]) =>
    [values].flat().map(value => `[${column}] = ${literal(value)}`);
  const conditions = Object.entries(match).map(entry => `(${anyOf(entry).join(' or ')})`);
  return conditions.join(' and ') || 'true';
}

/** Draws the features whose columns have the value, or one of the values, that `match` gives. */
export const rule = (match, ...symbolizers) =>
  element('Rule', {}, [element('Filter', {}, filterOf(match)), ...symbolizers]);

/** One pass over a layer's features. Each is drawn by the first rule that it matches. */
export const pass = (rules, attributes) => ({ rules, attributes });
