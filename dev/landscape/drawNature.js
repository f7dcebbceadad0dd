import { contours } from 'd3-contour';
import { HALF_HEIGHT_KM, HALF_WIDTH_KM, LAKE, PEAKS, RIVER_NAME, toPosition } from './plan.js';
import { range } from './spots.js';

const GRID_KM = 0.08;
const HALF_RIVER_WIDTH_KM = 0.03;

const closed = ring => [...ring, ring[0]].map(toPosition);

/** Writes the areas in which `depthAt(spot)` is above zero. */
export function drawAreas(osm, depthAt, tags) {
  const easts = range(-HALF_WIDTH_KM, HALF_WIDTH_KM, GRID_KM);
  const norths = range(-HALF_HEIGHT_KM, HALF_HEIGHT_KM, GRID_KM);
  const depths = norths.flatMap(north => easts.map(east => depthAt([east, north])));
  const gridPosition = ([x, y]) =>
    toPosition([easts[0] + (x - 0.5) * GRID_KM, norths[0] + (y - 0.5) * GRID_KM]);

  for (const rings of contours().size([easts.length, norths.length]).contour(depths, 0)
    .coordinates) {
    const members = rings.map((ring, index) => ({
      type: 'way',
      ref: osm.way(ring.map(gridPosition)),
      role: index === 0 ? 'outer' : 'inner',
    }));
    osm.relation(members, { type: 'multipolygon', ...tags });
  }
}

/** Writes the woods, the waters and the peaks. */
export function drawNature(osm, land) {
  drawAreas(osm, land.woodiness, { landuse: 'forest' });

  const bank = side =>
    land.river.map(([east, north]) => [east, north + side * HALF_RIVER_WIDTH_KM]);
  osm.way(closed([...bank(1), ...bank(-1).reverse()]), { natural: 'water', water: 'river' });
  osm.way(land.river.map(toPosition), { waterway: 'river', name: RIVER_NAME });
  for (const { name, line } of land.streams)
    osm.way(line.map(toPosition), { waterway: 'stream', name });
  osm.way(closed(land.shore), { natural: 'water', water: 'lake', name: LAKE.name });

  for (const [name, spot] of Object.entries(PEAKS)) {
    osm.node(toPosition(spot), { natural: 'peak', name, ele: Math.round(land.heightM(spot)) });
  }
}
