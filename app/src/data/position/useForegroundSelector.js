import { useSelector } from 'react-redux';
import { selectIsForeground } from '../system/systemSlice.js';

/**
 * useSelector for what changes with every fix. In the background it keeps its last value: drawing
 * there would drain the battery, and Android would pile up the view updates until the app returns.
 */
export function useForegroundSelector(selector) {
  const isForeground = useSelector(selectIsForeground);
  return useSelector(selector, (before, now) => !isForeground || before === now);
}
