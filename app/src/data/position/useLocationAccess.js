import { useDispatch, useSelector } from 'react-redux';
import { askForLocation, openLocationSettings } from './locationAccess.js';
import {
  accessExplanationClosed,
  selectAccess,
  selectIsAlwaysAllowed,
  selectIsExplainingAccess,
} from './positionSlice.js';

export function useLocationAccess() {
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);

  return {
    access,
    isAlwaysAllowed: useSelector(selectIsAlwaysAllowed),
    isExplaining: useSelector(selectIsExplainingAccess),
    closeExplanation: () => dispatch(accessExplanationClosed()),
    openSettings: () => dispatch(openLocationSettings()),
    // iOS lists location in an app's settings only after the app has asked for it.
    change: () => dispatch(access === 'denied' ? askForLocation() : openLocationSettings()),
  };
}
