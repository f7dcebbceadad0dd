import { useSelector } from 'react-redux';
import { selectFix, selectRoughPosition } from './positionSlice.js';

/** The latest fix, or null. It changes every second, so keep it to small components. */
export const useFix = () => useSelector(selectFix);

/** The rider's `[lon, lat]` to within 100 m, or null. */
export const useRoughPosition = () => useSelector(selectRoughPosition);
