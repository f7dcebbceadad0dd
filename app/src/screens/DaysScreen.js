import { WithTour } from '../components/tour/WithTour.js';
import { Days } from './Days/Days.js';

export function DaysScreen({ route }) {
  return (
    <WithTour tourId={route.params.tourId}>
      {({ tour, track }) => <Days tour={tour} tourTrack={track} />}
    </WithTour>
  );
}
