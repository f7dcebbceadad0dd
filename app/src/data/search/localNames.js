import { bboxCentre } from '@radblatt/shared/geo/bbox.js';
import { foldName } from '@radblatt/shared/names/foldName.js';
import { listHighlights } from '../highlights/highlightRepository.js';
import { selectCatalogueRegions, selectUsableRegionIds } from '../regions/regionSelectors.js';
import { listAllTours } from '../tours/tourQueries.js';
import { isTourAvailable, regionsOfTour } from '../tours/tourRegions.js';

// On the scale of places, where a village has about 0.4 and a town 0.7.
const IMPORTANCE = { highlight: 0.6, tour: 0.45, region: 0.45 };

function entryOf(type, name, [lon, lat], details) {
  return { type, name, folded: foldName(name), importance: IMPORTANCE[type], lon, lat, ...details };
}

/** A long route is a tour in each region that it crosses, so the region tells them apart. */
function tourEntryOf(tour, regions) {
  const { id, name, bbox, sketch } = tour;
  const near = regionsOfTour(tour, regions)[0]?.name;
  return entryOf('tour', name, bboxCentre(bbox), { id, bbox, sketch, near });
}

/** Regions, tours and highlights in the shape of a package's places. */
export function localNamesOf({ regions, tours, highlights }) {
  return [
    ...highlights.map(({ id, title, lon, lat, category }) =>
      entryOf('highlight', title, [lon, lat], { id, category }),
    ),
    ...tours.map(tour => tourEntryOf(tour, regions)),
    ...regions.map(({ id, name, bbox }) => entryOf('region', name, bboxCentre(bbox), { id, bbox })),
  ];
}

export const readLocalNames =
  () =>
  async (_dispatch, getState, { database }) => {
    const usableRegionIds = selectUsableRegionIds(getState());
    const regions = selectCatalogueRegions(getState());
    const tours = (await listAllTours(database)).filter(tour =>
      isTourAvailable(tour, usableRegionIds),
    );
    const highlights = await listHighlights(database);

    return localNamesOf({ regions, tours, highlights });
  };
