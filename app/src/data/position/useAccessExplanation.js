import { useDispatch, useSelector } from 'react-redux';
import { openLocationSettings } from './locationAccess.js';
import {
  accessExplanationClosed,
  selectAccess,
  selectIsExplainingAccess,
} from './positionSlice.js';

/** What keeps the app from locating the rider, for as long as that is being explained. */
export function useAccessExplanation() {
  const dispatch = useDispatch();
  return {
    obstacle: useSelector(state => (selectIsExplainingAccess(state) ? selectAccess(state) : null)),
    close: () => dispatch(accessExplanationClosed()),
    openSettings: () => dispatch(openLocationSettings()),
  };
}
