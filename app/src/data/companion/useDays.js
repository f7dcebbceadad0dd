import { createCourse } from '@radblatt/shared/touring/createCourse.js';
import { daysBetween, splitIntoDays } from '@radblatt/shared/touring/splitIntoDays.js';
import { tallyAscent } from '@radblatt/shared/touring/tallyAscent.js';
import { useMemo } from 'react';
import { trackOfStage } from './trackOfStage.js';
import { useItinerary } from './useItinerary.js';
import { useSurvey } from './useSurvey.js';

/** A tour in its riding direction, with what lies along it, its days, and ways to change them. */
export function useDays(tour, tourTrack) {
  const { isReversed, nights, setNights, turnRound } = useItinerary(tour);
  const course = useMemo(
    () => createCourse(trackOfStage(tourTrack, { isReversed })),
    [tourTrack, isReversed],
  );
  const survey = useSurvey(course);
  const days = useMemo(() => daysBetween(nights, course.lengthM), [nights, course]);

  function split(dayCount) {
    const { lengthM } = course;
    const { stops } = survey.value;
    return setNights(splitIntoDays({ lengthM, ascentUpTo: tallyAscent(course), stops, dayCount }));
  }

  return {
    stage: { tourId: tour.id, isReversed },
    course,
    survey,
    nights,
    days,
    turnRound,
    split,
    join: () => setNights([]),
    moveNight: (nightIndex, moved) =>
      setNights(nights.map((night, index) => (index === nightIndex ? moved : night))),
  };
}
