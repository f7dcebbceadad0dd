import { TILE_PATH_TEMPLATE } from '@radblatt/shared/api/tiles.js';
import {
  CYCLE_MAP_MIN_ZOOM,
  CYCLE_MAP_NATIVE_ZOOM,
  OPEN_MAP_MAX_ZOOM,
  OPEN_MAP_MIN_ZOOM,
  TILE_SIZE_PX,
} from '@radblatt/shared/limits.js';
import { useServices } from '../../data/ServicesContext.js';
import { UNUSED_TILE_TEMPLATE } from '../../device/maps.js';
import { LEVELS } from './levels.js';
import { MapStackContext, useMaps } from './mapContext.js';
import { useLayers } from './useLayers.js';

/**
 * The tiles, under the lines that are its children. Apple's map ignores zIndex and puts whatever
 * mounts last on top. There, each key names what lies beneath, so it mounts anew when that changes.
 */
export function TileLayers({ children }) {
  const { UrlTile, baseCoverProps, stacksByMountTime } = useMaps();
  const { regions, openMap } = useLayers();
  const { api } = useServices();

  const keyAbove = (...layers) => (stacksByMountTime ? layers.join() : '');
  const aboveOpenMap = keyAbove(openMap === 'beneath');
  const aboveCycleMap = keyAbove(openMap, ...regions.map(region => region.folder));

  // Android crashes below `minimumZ` if an online layer also has a native zoom or a cache.
  const openMapProps = {
    urlTemplate: api.urlOf(TILE_PATH_TEMPLATE),
    tileSize: TILE_SIZE_PX,
    minimumZ: OPEN_MAP_MIN_ZOOM,
    maximumZ: OPEN_MAP_MAX_ZOOM,
  };

  return (
    <>
      {baseCoverProps && <UrlTile {...baseCoverProps} />}
      {openMap === 'beneath' && <UrlTile {...openMapProps} zIndex={LEVELS.openMapBeneath} />}
      {regions.map(({ folder }) => (
        <UrlTile
          key={aboveOpenMap + folder}
          offlineMode
          tileCachePath={folder}
          urlTemplate={UNUSED_TILE_TEMPLATE}
          tileSize={TILE_SIZE_PX}
          minimumZ={CYCLE_MAP_MIN_ZOOM}
          maximumNativeZ={CYCLE_MAP_NATIVE_ZOOM}
          zIndex={LEVELS.cycleMap}
        />
      ))}
      {openMap === 'onTop' && (
        <UrlTile key={aboveCycleMap} {...openMapProps} zIndex={LEVELS.openMapOnTop} />
      )}
      <MapStackContext value={aboveCycleMap}>{children}</MapStackContext>
    </>
  );
}
