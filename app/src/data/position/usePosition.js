import { selectFix, selectRoughPosition } from './positionSlice.js';
import { useForegroundSelector } from './useForegroundSelector.js';

/** The latest fix, or null. It changes every second, so keep it to small components. */
export const useFix = () => useForegroundSelector(selectFix);

/** The rider's `[lon, lat]` to within 100 m, or null. */
export const useRoughPosition = () => useForegroundSelector(selectRoughPosition);
