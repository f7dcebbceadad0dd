import { line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const contour = (width, opacity) =>
  line(palette.contour, width, { 'stroke-opacity': opacity, smooth: 1 });

/** Its features come from the terrain, not from the database. */
export const contours = {
  name: 'contours',
  passes: [pass([rule({ is_index: true }, contour(0.75, 0.55)), rule({}, contour(0.5, 0.38))])],
};
