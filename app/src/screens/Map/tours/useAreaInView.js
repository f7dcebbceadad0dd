import { useMemo } from 'react';
import { useMapView } from '../../../components/map/mapContext.js';

/**
 * A box a little larger than the view. It stays the same while the map moves a little, as it does
 * each second when it follows the rider, so the layers seldom have to read again.
 */
export function useAreaInView() {
  const { bbox, zoom } = useMapView();
  const gridDeg = 360 / 2 ** Math.ceil(zoom);
  const [west, south] = bbox.slice(0, 2).map(degrees => Math.floor(degrees / gridDeg) * gridDeg);
  const [east, north] = bbox.slice(2).map(degrees => Math.ceil(degrees / gridDeg) * gridDeg);
  return useMemo(() => [west, south, east, north], [west, south, east, north]);
}
