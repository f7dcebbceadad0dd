import { dashes, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

export const borders = {
  name: 'borders',
  sql: 'SELECT admin_level, geom FROM geo.map_borders WHERE geom && !bbox! ORDER BY geom',
  passes: [
    pass([rule({ admin_level: 2 }, line(palette.border, 5))], { opacity: 0.2 }),
    pass([
      rule({ admin_level: 2 }, dashes(palette.border, 1.1, [7, 2, 1.5, 2])),
      rule({ admin_level: 4 }, dashes(palette.border, 0.8, [5, 2, 1, 2])),
    ]),
  ],
};
