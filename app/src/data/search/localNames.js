import { bboxCentre } from '@radblatt/shared/geo/bbox.js';
import { foldName } from '@radblatt/shared/names/foldName.js';
import { listHighlights } from '../highlights/highlightRepository.js';
import { selectCatalogueRegions, selectUsableRegionIds } from '../regions/regionSelectors.js';
import { listTourNames } from '../tours/tourQueries.js';
import { isTourAvailable } from '../tours/tourRegions.js';

// On the scale of places, where a village has about 0.4 and a town 0.7.
const IMPORTANCE = { highlight: 0.6, tour: 0.45, region: 0.45 };

function entryOf(type, name, [lon, lat], details) {
  return { type, name, folded: foldName(name), importance: IMPORTANCE[type], lon, lat, ...details };
}

/** The regions, tours and highlights that the app knows, in the shape of a package's places. */
export const readLocalNames =
  () =>
  async (_dispatch, getState, { database }) => {
    const usableRegionIds = selectUsableRegionIds(getState());
    const regions = selectCatalogueRegions(getState());
    const tours = (await listTourNames(database)).filter(tour =>
      isTourAvailable(tour, usableRegionIds),
    );
    const highlights = await listHighlights(database);

    return [
      ...highlights.map(({ id, title, lon, lat, category }) =>
        entryOf('highlight', title, [lon, lat], { id, category }),
      ),
      ...tours.map(({ id, name, bbox }) => entryOf('tour', name, bboxCentre(bbox), { id, bbox })),
      ...regions.map(({ id, name, bbox }) =>
        entryOf('region', name, bboxCentre(bbox), { id, bbox }),
      ),
    ];
  };
