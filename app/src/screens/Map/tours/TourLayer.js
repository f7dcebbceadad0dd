import { TourLine } from '../../../components/tour/TourLine.js';
import { TourOutline } from '../../../components/tour/TourOutline.js';
import { useTour } from '../../../data/tours/useTour.js';
import { useDrawnTours } from '../../../data/tours/useToursOnMap.js';
import { tourTint } from '../../../theme/tourColors.js';
import { useAreaInView } from './useAreaInView.js';
import { useShownTour } from './useShownTour.js';

const TINT_WIDTH_DP = 10;

/** The shown tour in full, over a tint of the other tours in view. */
export function TourLayer() {
  const shownTourId = useShownTour()?.id;
  const { track } = useTour(shownTourId);
  const otherTours = useDrawnTours(useAreaInView()).filter(tour => tour.id !== shownTourId);

  return (
    <>
      {otherTours.map(({ id }) => (
        <TourOutline
          key={id}
          tourId={id}
          colour={tourTint}
          width={TINT_WIDTH_DP}
          hasCasing={false}
        />
      ))}
      {track && <TourLine track={track} />}
    </>
  );
}
