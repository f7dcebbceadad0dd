import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { askForLocation } from '../../data/position/locationAccess.js';
import { useRoughPosition } from '../../data/position/usePosition.js';
import { useTours } from '../../data/tours/useTours.js';
import { useFormat } from '../../i18n/useFormat.js';
import { filterTours, NO_FILTERS, regionsWithTours, sortTours } from './arrangeTours.js';

/** The tab stays mounted behind the map, where sorting again every 100 m would only cost battery. */
function usePositionWhileFocused() {
  const current = useRoughPosition();
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(current);
  if (isFocused && held !== current) setHeld(current);
  return held;
}

/** One tab's tours, filtered and sorted as the rider has chosen, and the ways to choose. */
export function useTourListing(type) {
  const dispatch = useDispatch();
  const { units } = useFormat();
  const position = usePositionWhileFocused();
  const { tours: allTours, ...loading } = useTours(type);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState('name');

  const sortedFrom = order === 'distance' ? position : null;
  const regions = useMemo(() => regionsWithTours(allTours), [allTours]);
  const tours = useMemo(
    () => sortTours(filterTours(allTours, filters, units), sortedFrom),
    [allTours, filters, units, sortedFrom],
  );

  async function changeOrder(newOrder) {
    const isPossible =
      newOrder === 'name' || (await dispatch(askForLocation({ isApproximateEnough: true })));
    if (isPossible) setOrder(newOrder);
  }

  return {
    ...loading,
    tours,
    hasTours: allTours.length > 0,
    regions,
    filters,
    order,
    isWaitingForPosition: order === 'distance' && !position,
    changeFilters: change => setFilters({ ...filters, ...change }),
    clearFilters: () => setFilters(NO_FILTERS),
    changeOrder,
  };
}
