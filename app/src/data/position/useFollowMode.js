import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../settings/settingsSlice.js';
import { locateRider, toggleHeadingUp } from './locationAccess.js';
import { selectHeadingDeg, selectIsFollowing, selectPosition } from './positionSlice.js';
import { useForegroundSelector } from './useForegroundSelector.js';

const selectIsHeadingUp = state => selectSettings(state).headingUp;
const selectUpwardDeg = state => (selectIsHeadingUp(state) ? selectHeadingDeg(state) : 0);

export function useFollowMode() {
  const dispatch = useDispatch();
  return {
    isFollowing: useSelector(selectIsFollowing),
    isHeadingUp: useSelector(selectIsHeadingUp),
    locate: () => dispatch(locateRider({ isApproximateEnough: true })),
    toggleHeadingUp: () => dispatch(toggleHeadingUp()),
  };
}

/** Where a map that follows the rider looks, and which direction is up. Either may be null. */
export function useFollowedView() {
  return {
    position: useForegroundSelector(selectPosition),
    headingDeg: useForegroundSelector(selectUpwardDeg),
  };
}
