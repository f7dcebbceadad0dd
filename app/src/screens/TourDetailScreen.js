import { WithTour } from '../components/tour/WithTour.js';
import { TourDetail } from './TourDetail/TourDetail.js';

export function TourDetailScreen({ route }) {
  return (
    <WithTour tourId={route.params.tourId}>
      {({ tour, track }) => <TourDetail tour={tour} track={track} />}
    </WithTour>
  );
}
