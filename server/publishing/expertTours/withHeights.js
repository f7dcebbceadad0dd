import { segmentsOf, trackFromSegments } from '@radblatt/shared/track/segments.js';
import { addHeights } from '../signposted/addHeights.js';

/** The track itself if it has heights, and otherwise with those of the terrain. */
export function withHeights(track, terrain) {
  if (track.geometry.some(([, , ele]) => ele !== null)) return track;

  const toPoints = segment => segment.map(([lon, lat]) => ({ position: [lon, lat] }));
  return trackFromSegments(
    segmentsOf(track).map(segment => addHeights(toPoints(segment), terrain)),
  );
}
