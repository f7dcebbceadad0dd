import { bboxContains } from '../geo/bbox.js';
import { tileAt } from '../geo/tiles.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '../limits.js';

/** Native tiles as the manifest lists them: `[y, firstX, lastX]` for each unbroken run. */
export function toTileRuns(tiles) {
  const runs = [];
  for (const { x, y } of [...tiles].sort((one, other) => one.y - other.y || one.x - other.x)) {
    const run = runs.at(-1);
    if (run?.[0] === y && run[2] === x - 1) run[2] = x;
    else runs.push([y, x, x]);
  }
  return runs;
}

/** Whether a package has map at a position. Its data may end before its box does. */
export function isDrawnAt({ drawnBbox, drawnTiles }, position) {
  if (!bboxContains(drawnBbox, position)) return false;
  const { x, y } = tileAt(position, CYCLE_MAP_NATIVE_ZOOM);
  return drawnTiles.some(([row, firstX, lastX]) => row === y && firstX <= x && x <= lastX);
}
