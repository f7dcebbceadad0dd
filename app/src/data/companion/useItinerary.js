import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { saveItinerary, selectStoredItinerary } from './itinerariesSlice.js';
import { fitItinerary, turnRound } from './itinerary.js';

/** The direction and the nights that the rider has chosen for a tour, and ways to change them. */
export function useItinerary(tour) {
  const dispatch = useDispatch();
  const stored = useSelector(state => selectStoredItinerary(state, tour.id));
  const itinerary = useMemo(() => fitItinerary(stored, tour), [stored, tour]);

  return {
    ...itinerary,
    turnRound: () => dispatch(saveItinerary(turnRound(itinerary))),
    setNights: nights => dispatch(saveItinerary({ ...itinerary, nights })),
  };
}
