import { findCrowded } from '../lines/findCrowded.js';
import { joinAlike, joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { splitAtJunctions } from '../lines/splitAtJunctions.js';

const CLEARANCE_DP = 3;

/** One line for each railway in an area, however many tracks it has. */
export function generaliseRailways(tracks, area) {
  const strokes = joinIntoStrokes(splitAtJunctions(tracks));
  const crowded = new Set(findCrowded(strokes, { area, clearanceAt: () => CLEARANCE_DP }));
  const edges = strokes.filter(stroke => !crowded.has(stroke)).flatMap(stroke => stroke.edges);
  return joinAlike(edges, ({ way }) => ({ is_tunnel: way.isTunnel }));
}
