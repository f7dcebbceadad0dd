// The two ways to put a native map on `{position, zoom}`, with north up.
import { toCoordinate } from './coordinates.js';
import { regionAround } from './viewport.js';

const toCamera = ({ position, zoom }) => ({
  center: toCoordinate(position),
  zoom,
  heading: 0,
  pitch: 0,
});

// MapKit zooms out until a region fits between the system bars. A flat one is fitted by its width.
const toFlatRegion = (view, { width }) => regionAround(view, { width, height: 1 });

/** Google Maps takes a zoom. Given a region before its first layout, it would throw. */
export const BY_CAMERA = {
  initialProps: view => ({ initialCamera: toCamera(view) }),
  move(nativeMap, view, size, durationMs) {
    if (durationMs === 0) nativeMap.setCamera(toCamera(view));
    else nativeMap.animateCamera(toCamera(view), { duration: durationMs });
  },
};

export const BY_REGION = {
  initialProps: (view, size) => ({ initialRegion: toFlatRegion(view, size) }),
  move(nativeMap, view, size, durationMs) {
    nativeMap.animateToRegion(toFlatRegion(view, size), durationMs);
  },
};
