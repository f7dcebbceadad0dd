import { WithTour } from '../components/tour/WithTour.js';
import { TourDetail } from './TourDetail/TourDetail.js';

export function TourDetailScreen({ route }) {
  return (
    <WithTour tourId={route.params.tourId}>
      {({ tour, track }) => (
        // A plan that was edited has a new line, which the map frames afresh.
        <TourDetail key={`${tour.lengthKm} ${tour.bbox}`} tour={tour} track={track} />
      )}
    </WithTour>
  );
}
