import { useDispatch, useSelector } from 'react-redux';
import { useForegroundSelector } from '../position/useForegroundSelector.js';
import { rideEnded, selectIsRiding, selectRide, selectRideCourse } from './rideSlice.js';

export const useIsRiding = () => useSelector(selectIsRiding);

/** The line that is being ridden, or null. It stays the same while the rider moves. */
export const useRideCourse = () => useSelector(selectRideCourse);

/** The ride with its progress, which changes as the rider moves. */
export function useRide() {
  const dispatch = useDispatch();
  return { ...useForegroundSelector(selectRide), end: () => dispatch(rideEnded()) };
}
