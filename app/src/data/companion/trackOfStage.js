import { createCourse } from '@radblatt/shared/touring/createCourse.js';
import { cutCourse } from '@radblatt/shared/touring/cutCourse.js';
import { reverseTrack } from '@radblatt/shared/touring/reverseTrack.js';

/**
 * A stage is what the rider sets out to ride: `{tourId, isReversed, day}`. `day` is `{number, fromM,
 * toM}`, or absent for the whole tour. This is its line, in the riding direction.
 */
export function trackOfStage(tourTrack, { isReversed, day }) {
  const directed = isReversed ? reverseTrack(tourTrack) : tourTrack;
  return day ? cutCourse(createCourse(directed), day.fromM, day.toM) : directed;
}

/** How far along the tour a stage begins. */
export const startOfStageM = ({ day }) => day?.fromM ?? 0;
