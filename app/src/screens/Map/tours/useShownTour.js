import { useSelector } from 'react-redux';
import { useIsRiding } from '../../../data/companion/useRide.js';
import { selectUsableRegionIds } from '../../../data/regions/regionSelectors.js';
import { isTourAvailable } from '../../../data/tours/tourRegions.js';
import { selectShownTourId } from '../../../data/tours/toursSlice.js';
import { useTourSummary } from '../../../data/tours/useTour.js';

/** The tour that the rider has put on the map. During a ride there is none: one line is to follow. */
export function useShownTour() {
  const tour = useTourSummary(useSelector(selectShownTourId)).value;
  const usableRegionIds = useSelector(selectUsableRegionIds);
  const isRiding = useIsRiding();
  return tour && isTourAvailable(tour, usableRegionIds) && !isRiding ? tour : null;
}
