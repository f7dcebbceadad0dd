import { bboxesOverlap, bboxOf, growBbox } from '@radblatt/shared/geo/bbox.js';
import { isDrawnAt } from '@radblatt/shared/package/drawnTiles.js';
import { findStops, MAX_REACH_M } from '@radblatt/shared/touring/findStops.js';
import { indexCourse } from '@radblatt/shared/touring/indexCourse.js';
import { joinPieces, unmappedPieces } from '@radblatt/shared/touring/mapCoverage.js';
import { listHighlights } from '../highlights/highlightRepository.js';
import { readManifest, readServices } from '../regions/regionFiles.js';

const highlightAsPlace = ({ id, title, lon, lat }) => ({
  type: 'highlight',
  id,
  name: title,
  lon,
  lat,
});

/** Where regions overlap, both packages hold the same services. */
function withoutRepeats(stops) {
  const keyOf = ({ place, alongM }) =>
    `${place.id ?? place.type} ${place.lon} ${place.lat} ${alongM}`;
  return [...new Map(stops.map(stop => [keyOf(stop), stop])).values()];
}

/**
 * What the phone knows about a course: its `stops`, and the stretches and positions that none of the
 * `regions` maps, where nothing is known.
 */
export async function surveyCourse({ device: { files }, database }, course, regions) {
  const bbox = growBbox(bboxOf(course.track.geometry), MAX_REACH_M);
  const nearby = regions.filter(region => bboxesOverlap(region.bbox, bbox));
  const manifests = await Promise.all(nearby.map(region => readManifest(files, region)));
  const pieces = unmappedPieces(course, position =>
    manifests.some(manifest => isDrawnAt(manifest, position)),
  );

  const index = indexCourse(course);
  const highlights = await listHighlights(database, { bbox });
  let stops = findStops(index, highlights.map(highlightAsPlace));
  // One region at a time, so that memory stays low and the screen gets its turn in between.
  for (const region of nearby) {
    if (!index.touches(growBbox(region.bbox, MAX_REACH_M))) continue;
    stops = stops.concat(findStops(index, await readServices(files, region)));
  }

  return {
    index,
    stops: withoutRepeats(stops).sort((one, other) => one.alongM - other.alongM),
    unmapped: joinPieces(pieces),
    unmappedPositions: pieces.map(({ position }) => position),
  };
}
