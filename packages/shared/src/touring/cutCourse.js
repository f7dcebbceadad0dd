import { pointAlong } from '../track/alongTrack.js';
import { segmentsOf, trackFromSegments } from '../track/segments.js';

function cutSegment(points, distancesM, fromM, toM) {
  const firstM = Math.max(fromM, distancesM[0]);
  const lastM = Math.min(toM, distancesM[points.length - 1]);
  if (firstM >= lastM) return [];
  return [
    pointAlong(points, distancesM, firstM),
    ...points.filter((_, index) => distancesM[index] > firstM && distancesM[index] < lastM),
    pointAlong(points, distancesM, lastM),
  ];
}

/** The track between two distances along a course, with the gaps that lie in it. */
export function cutCourse({ track, distancesM }, fromM, toM) {
  const pieces = segmentsOf(track).map((points, segmentIndex) => {
    const start = track.segmentStarts[segmentIndex];
    return cutSegment(points, distancesM.subarray(start, start + points.length), fromM, toM);
  });
  return trackFromSegments(pieces);
}
