import { fill, line, pass, rule } from '../mapnik/styling.js';
import { palette } from '../palette.js';

const coverRules = Object.entries(palette.cover).map(([cover, colour]) =>
  // A low gamma closes the hairline between two areas that touch.
  rule({ cover }, fill(colour, { gamma: 0.6 })),
);

export const landCover = ({ table = 'map_cover', opacity = 1 } = {}) => ({
  name: 'landCover',
  sql: `
    SELECT cover, geom FROM geo.${table}
    WHERE geom && !bbox! AND cover <> 'water' ORDER BY area_m2 DESC, osm_id`,
  passes: [pass(coverRules, { 'comp-op': 'multiply', opacity })],
});

export const buildings = {
  name: 'buildings',
  sql: 'SELECT geom FROM geo.buildings WHERE geom && !bbox! ORDER BY osm_id',
  passes: [pass([rule({}, fill(palette.building))])],
};

export const outlinedBuildings = {
  ...buildings,
  passes: [pass([rule({}, fill(palette.roof), line(palette.building, 0.6))])],
};
