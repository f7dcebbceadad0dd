import { bboxContains, bboxesOverlap } from '@radblatt/shared/geo/bbox.js';
import { CYCLE_MAP_MIN_ZOOM } from '@radblatt/shared/limits.js';

const OPEN_MAP_ON_TOP_ABOVE_ZOOM = 14;

const covers = (outer, [west, south, east, north]) =>
  bboxContains(outer, [west, south]) && bboxContains(outer, [east, north]);

function placeOpenMap({ layer, view, regionsInView }) {
  if (layer === 'both' && view.zoom > OPEN_MAP_ON_TOP_ABOVE_ZOOM) return 'onTop';
  return regionsInView.some(region => covers(region.bbox, view.bbox)) ? null : 'beneath';
}

/**
 * What to mount for a view: the `regions` whose cycle map shows, and whether the `openMap` lies
 * 'beneath' them, 'onTop' of them, or is not needed (null).
 */
export function chooseLayers({ layer, view, usableRegions, isOnline }) {
  if (layer === 'open' && isOnline) return { regions: [], openMap: 'beneath' };

  // Android reads local tiles at any zoom, whatever `minimumZ` says.
  const regionsInView =
    view.zoom >= CYCLE_MAP_MIN_ZOOM
      ? usableRegions.filter(region => bboxesOverlap(region.bbox, view.bbox))
      : [];
  return {
    regions: regionsInView,
    openMap: isOnline ? placeOpenMap({ layer, view, regionsInView }) : null,
  };
}
