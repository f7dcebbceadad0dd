import { toDp } from '../../../components/map/viewport.js';

const FIRST_CELL_DP = 12;
const MAX_PINS = 100;

/** One highlight for each cell of a grid, which grows coarser until the map can carry them. */
export function spaceOutPins(highlights, zoom, cellDp = FIRST_CELL_DP) {
  const byCell = new Map();
  for (const highlight of highlights) {
    const cell = toDp([highlight.lon, highlight.lat], zoom)
      .map(dp => Math.floor(dp / cellDp))
      .join();
    if (!byCell.has(cell)) byCell.set(cell, highlight);
  }
  const spaced = [...byCell.values()];
  return spaced.length <= MAX_PINS ? spaced : spaceOutPins(spaced, zoom, cellDp * 2);
}
