import { bboxContains, bboxesOverlap } from '@radblatt/shared/geo/bbox.js';
import { CYCLE_MAP_MIN_ZOOM } from '@radblatt/shared/limits.js';

/**
 * Why the middle of a view has no cycle map: `{kind: 'lapsed' | 'missing', region}`, where `region`
 * is one that would help, if any. It is null where there is a map, and from far out while a
 * downloaded region is in sight.
 */
export function coverageGapAt(view, { usable, lapsed, catalogue }) {
  const isFarOut = view.zoom < CYCLE_MAP_MIN_ZOOM;
  const isAtCentre = region => bboxContains(region.bbox, view.centre);
  const isInSight = region => bboxesOverlap(region.bbox, view.bbox);
  if (usable.some(isFarOut ? isInSight : isAtCentre)) return null;

  const lapsedRegion = lapsed.find(isAtCentre);
  if (lapsedRegion) return { kind: 'lapsed', region: lapsedRegion };

  // A newcomer is shown the whole store, with its free regions.
  const canSuggest = !isFarOut && usable.length > 0;
  return { kind: 'missing', region: canSuggest ? catalogue.find(isAtCentre) : undefined };
}
