import { dashes, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

export const railways = {
  name: 'railways',
  sql: 'SELECT is_tunnel, geom FROM geo.map_railways WHERE geom && !bbox! ORDER BY geom',
  passes: [
    pass([
      rule({ is_tunnel: true }, dashes(palette.railway, 0.8, [3, 2.5])),
      // Both in one pass: of two tracks side by side, the later then hides the other's dashes.
      rule({}, line(palette.railway, 2), dashes(palette.white, 1, [6, 6])),
    ]),
  ],
};
