import { TourLine } from '../../../components/tour/TourLine.js';
import { useRideCourse } from '../../../data/companion/useRide.js';
import { DistanceMarks } from './DistanceMarks.js';
import { WayBackLine } from './WayBackLine.js';

export function RideLayer() {
  const course = useRideCourse();
  if (!course) return null;

  return (
    <>
      <TourLine track={course.track} hasArrows={false} />
      <DistanceMarks course={course} />
      <WayBackLine />
    </>
  );
}
