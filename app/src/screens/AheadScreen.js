import { WithTour } from '../components/tour/WithTour.js';
import { Ahead } from './Ahead/Ahead.js';

export function AheadScreen({ route }) {
  const { stage } = route.params;

  return (
    <WithTour tourId={stage.tourId}>
      {({ tour, track }) => <Ahead stage={stage} tour={tour} tourTrack={track} />}
    </WithTour>
  );
}
