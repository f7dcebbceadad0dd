/**
 * A track is `{geometry, segmentStarts, times}`: its `[lon, lat, ele]` points, the index at which
 * each unbroken stretch begins, and optionally each point's time. Between two stretches lies a gap.
 */

/** The track's unbroken stretches, each a list of points. */
export function segmentsOf({ geometry, segmentStarts }) {
  return segmentStarts.map((start, index) => geometry.slice(start, segmentStarts[index + 1]));
}

/** The track that has these stretches, less any empty ones. */
export function trackFromSegments(segments) {
  const geometry = [];
  const segmentStarts = [];
  for (const segment of segments) {
    if (segment.length > 0) segmentStarts.push(geometry.length);
    for (const point of segment) geometry.push(point);
  }
  return { geometry, segmentStarts };
}
