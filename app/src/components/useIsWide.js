import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/index.js';

const MIN_MAP_WIDTH = 260;

/** Whether panels go beside the map: on tablets, and on a phone that lies on its side. */
export function useIsWide() {
  const { width, height } = useWindowDimensions();
  const fitsSideways = width > height && width >= sizes.sideColumn + MIN_MAP_WIDTH;
  return width >= sizes.wideScreen || fitsSideways;
}
