import { createCourse } from './createCourse.js';
import { findClimbs } from './findClimbs.js';
import { indexCourse } from './indexCourse.js';
import { tallyAscent } from './tallyAscent.js';

const ARRIVAL_M = 40;

/** Everything that is worked out once about a track before it is ridden. */
export function createGuide(track) {
  const course = createCourse(track);
  const ascentUpTo = tallyAscent(course);
  const climbs = findClimbs(course);
  const totalAscentM = ascentUpTo(course.lengthM);

  function nextClimb(alongM) {
    const climb = climbs.find(({ toM }) => toM > alongM + ARRIVAL_M);
    if (!climb) return null;
    const fromM = Math.max(alongM, climb.fromM);
    return { aheadM: fromM - alongM, lengthM: climb.toM - fromM, gradient: climb.gradient };
  }

  return {
    course,
    index: indexCourse(course),

    /** What is left from `alongM` on. A climb under way is 0 m ahead, with the length that remains. */
    outlookAt: alongM => ({
      toGoM: course.lengthM - alongM,
      ascentToGoM: totalAscentM === null ? null : Math.max(0, totalAscentM - ascentUpTo(alongM)),
      nextClimb: nextClimb(alongM),
      hasArrived: course.lengthM - alongM <= ARRIVAL_M,
    }),
  };
}
