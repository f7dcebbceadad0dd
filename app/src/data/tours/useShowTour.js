import { useDispatch } from 'react-redux';
import { useShowOnMap } from '../map/useShowOnMap.js';
import { tourShown } from './toursSlice.js';

/** `showTour({id, bbox})` goes to the Map tab, where the tour stays drawn until it is hidden. */
export function useShowTour() {
  const dispatch = useDispatch();
  const showOnMap = useShowOnMap();

  return ({ id, bbox }) => {
    dispatch(tourShown(id));
    showOnMap({ bbox });
  };
}
