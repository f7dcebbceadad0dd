import { segmentsOf, trackFromSegments } from '../track/segments.js';

/** The same line from its end to its start. Its times would run backwards, so it has none. */
export function reverseTrack(track) {
  const segments = segmentsOf(track).map(segment => segment.reverse());
  return trackFromSegments(segments.reverse());
}
