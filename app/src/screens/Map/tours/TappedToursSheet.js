import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow.js';
import { useMapView } from '../../../components/map/mapContext.js';
import { Sheet } from '../../../components/Sheet.js';
import { useTourLabels } from '../../../components/tour/useTourLabels.js';
import { useTappedTours } from '../../../data/tours/useToursOnMap.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { TourSheet } from './TourSheet.js';
import { useAreaInView } from './useAreaInView.js';

const FINGER_REACH_DP = 16;
// Taps are tested against simplified lines, which can lie this far from the way on the map.
const MIN_REACH_M = 25;

function TourChoice({ tour, onPress }) {
  const { kind, facts } = useTourLabels(tour);
  const length = useFormat().distance(tour.lengthKm * 1000);
  return (
    <ListRow
      title={tour.name}
      subtitle={[kind, length, facts].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

/** The tour under a tap or, since routes often share a way, a choice among several. */
export function TappedToursSheet({ position, onClose }) {
  const { t } = useTranslation();
  const { zoom, metresPerDp } = useMapView();
  const area = useAreaInView();
  const [tap] = useState({
    position,
    area,
    zoom,
    reachM: Math.max(MIN_REACH_M, FINGER_REACH_DP * metresPerDp),
  });
  const tours = useTappedTours(tap);
  const [chosenTour, setChosenTour] = useState(null);

  const tour = tours.length === 1 ? tours[0] : chosenTour;
  if (tour) return <TourSheet tour={tour} onClose={onClose} />;
  if (tours.length === 0) return null;

  return (
    <Sheet
      eyebrow={t('tours.map.here')}
      title={t('tours.map.several', { count: tours.length })}
      onClose={onClose}
    >
      <View>
        {tours.map(choice => (
          <TourChoice key={choice.id} tour={choice} onPress={() => setChosenTour(choice)} />
        ))}
      </View>
    </Sheet>
  );
}
