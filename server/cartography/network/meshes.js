import { findCrowded } from '../lines/findCrowded.js';
import { createInkMeter } from '../lines/inkMeter.js';
import { joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { boxAround } from '../mercator.js';

const CLEARANCE_DP = { country: 8, town: 15 };

// A town is where ways run through more than half of the cells around a point.
const CELL_DP = 4;
const SURROUNDINGS = [7 * CELL_DP, 7 * CELL_DP];
const MIN_TOWN_CELLS = 34;

/**
 * Where `edges` form a mesh too fine for the scale, such as the paths of a housing estate, these
 * are the ones to give up. The `fixed` edges stay in any case, and `all` tell town from country.
 */
export function createMeshFinder(all, area) {
  const density = createInkMeter(area, CELL_DP);
  for (const { points } of all) density.add(points);

  function clearanceAt(point) {
    const isTown = density.under(boxAround(point, SURROUNDINGS)) >= MIN_TOWN_CELLS;
    return isTown ? CLEARANCE_DP.town : CLEARANCE_DP.country;
  }

  return (edges, fixed) =>
    findCrowded(joinIntoStrokes(edges), { area, fixed, clearanceAt }).flatMap(
      stroke => stroke.edges,
    );
}
