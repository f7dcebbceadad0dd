import { createCourse } from '@radblatt/shared/touring/createCourse.js';
import { segmentsOf, trackFromSegments } from '@radblatt/shared/track/segments.js';
import { simplifyLines } from '@radblatt/shared/track/simplify.js';

const DETAIL = { toleranceM: 4, maxPoints: 8000 };

/** The track as the map gets it: exact enough to follow, and light enough to hand to a native view. */
export function drawnCourseOf(track) {
  return createCourse(trackFromSegments(simplifyLines(segmentsOf(track), DETAIL)));
}
