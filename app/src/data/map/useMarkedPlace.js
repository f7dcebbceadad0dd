import { useDispatch, useSelector } from 'react-redux';
import { placeUnmarked, selectMarkedPlace } from './mapSlice.js';

/** The `{name, position}` of the search result that carries a pin, or null, and how to clear it. */
export function useMarkedPlace() {
  const dispatch = useDispatch();
  return [useSelector(selectMarkedPlace), () => dispatch(placeUnmarked())];
}
