import { useMapRegions } from '../../data/map/useMapRegions.js';
import { useSettings } from '../../data/settings/useSettings.js';
import { useIsOnline } from '../../data/system/useIsOnline.js';
import { chooseLayers } from './chooseLayers.js';
import { useMapView } from './mapContext.js';

export function useLayers() {
  const [{ layer }] = useSettings();
  return chooseLayers({
    layer,
    view: useMapView(),
    usableRegions: useMapRegions().usable,
    isOnline: useIsOnline(),
  });
}
