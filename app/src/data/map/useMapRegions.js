import { useSelector } from 'react-redux';
import {
  selectCatalogueRegions,
  selectLapsedRegions,
  selectUsableRegions,
} from '../regions/regionSelectors.js';

export function useMapRegions() {
  return {
    usable: useSelector(selectUsableRegions),
    lapsed: useSelector(selectLapsedRegions),
    catalogue: useSelector(selectCatalogueRegions),
  };
}
