import { bboxContains, bboxesOverlap } from '@radblatt/shared/geo/bbox.js';

/** A catalogue tour has its one region. An own tour has those it crosses, the main one first. */
export function regionsOfTour(tour, regions) {
  if (tour.regionId) return regions.filter(region => region.id === tour.regionId);

  const pointsIn = region => tour.sketch.filter(point => bboxContains(region.bbox, point)).length;
  return regions
    .filter(region => bboxesOverlap(region.bbox, tour.bbox) && pointsIn(region) > 0)
    .sort((one, other) => pointsIn(other) - pointsIn(one));
}

/** The tours of a region whose subscription has ended stay stored, but are not shown. */
export function isTourAvailable(tour, usableRegionIds) {
  return tour.regionId === null || usableRegionIds.includes(tour.regionId);
}
