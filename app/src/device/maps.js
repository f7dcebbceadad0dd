import { OPEN_MAP_MIN_ZOOM, TILE_SIZE_PX } from '@radblatt/shared/limits.js';

export const MIN_ZOOM = OPEN_MAP_MIN_ZOOM;
export const MAX_ZOOM = 17;

// iOS builds no tile overlay without a template, though in offline mode it never fetches one.
export const UNUSED_TILE_TEMPLATE = 'https://radblatt.invalid/{z}/{x}/{y}';

const GOOGLE_MAPS = {
  viewProps: {
    mapType: 'none',
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
    moveOnMarkerPress: false,
    toolbarEnabled: false,
  },
  baseCoverProps: null,
  hasZoomLevels: true,
  stacksByMountTime: false,
  drawsPinsAsBitmaps: true,
  measuresDashesInPixels: true,
};

const APPLE_MAPS = {
  // MapKit has no zoom levels. On a phone these distances come close to the two limits.
  viewProps: {
    cameraZoomRange: { minCenterCoordinateDistance: 1000, maxCenterCoordinateDistance: 5_000_000 },
    showsPointsOfInterests: false,
  },
  // Apple's map cannot be switched off. An empty overlay that claims to replace it hides it.
  baseCoverProps: {
    urlTemplate: UNUSED_TILE_TEMPLATE,
    tileSize: TILE_SIZE_PX,
    maximumNativeZ: MAX_ZOOM,
    offlineMode: true,
    shouldReplaceMapContent: true,
  },
  hasZoomLevels: false,
  stacksByMountTime: true,
  drawsPinsAsBitmaps: false,
  measuresDashesInPixels: false,
};

/** The components of react-native-maps, and how the native map under them behaves. */
export function createMaps({ os, maps }) {
  return { ...maps, ...(os === 'ios' ? APPLE_MAPS : GOOGLE_MAPS) };
}
