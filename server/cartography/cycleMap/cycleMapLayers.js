import { pass } from '../mapnik/styling.js';
import { borders } from '../themes/borders.js';
import { buildings, landCover } from '../themes/land.js';
import { nameRules } from '../themes/names.js';
import { railways } from '../themes/railways.js';
import { routeBands, signpostRules } from '../themes/signedRoutes.js';
import { symbolRules } from '../themes/symbols.js';
import { waters, waterways } from '../themes/water.js';
import {
  busyRoads,
  closedRoads,
  lesserWays,
  quietWays,
  roadsidePaths,
  tunnels,
} from '../themes/ways.js';

const marks = {
  name: 'marks',
  sql: 'SELECT * FROM geo.map_marks WHERE geom && !bbox! ORDER BY geom',
  reachDp: 160,
  passes: [pass([...symbolRules, ...signpostRules, ...nameRules])],
};

/** What is printed over the relief, from the bottom up. */
export const cycleMapLayers = [
  landCover(),
  buildings,
  waterways(),
  waters(),
  borders,
  tunnels,
  lesserWays,
  closedRoads,
  routeBands,
  railways,
  quietWays,
  busyRoads,
  roadsidePaths,
  marks,
];
