import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { createSelector } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import { selectCatalogueRegions, selectUsableRegions } from '../regions/regionSelectors.js';
import { selectLastView } from './mapSlice.js';

const GERMANY = [5.9, 47.3, 15, 55];

const cornersOf = ({ bbox }) => [bbox.slice(0, 2), bbox.slice(2)];

/** What a map shows that nobody has moved yet: a downloaded region, or else all that are offered. */
export const selectFirstView = createSelector(
  [selectUsableRegions, selectCatalogueRegions],
  (usable, catalogue) => {
    if (usable.length > 0) return { position: usable[0].centre };
    const bbox = catalogue.length > 0 ? bboxOf(catalogue.flatMap(cornersOf)) : GERMANY;
    return { bbox, isFilling: true };
  },
);

export const selectStartView = state => selectLastView(state) ?? selectFirstView(state);

/** Where a new map opens. It is read once, so moving the Map tab renders no other map. */
export function useStartView() {
  return selectStartView(useStore().getState());
}
