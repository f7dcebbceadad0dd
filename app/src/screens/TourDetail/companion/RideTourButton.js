import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton.js';
import { useBeginRide } from '../../../data/companion/useBeginRide.js';
import { useItinerary } from '../../../data/companion/useItinerary.js';

export function RideTourButton({ tour }) {
  const { t } = useTranslation();
  const { isReversed } = useItinerary(tour);
  const { begin, isBeginning } = useBeginRide();

  return (
    <PillButton
      icon={Navigation}
      label={t('companion.ride.begin')}
      isBusy={isBeginning}
      onPress={() => begin({ tourId: tour.id, isReversed })}
    />
  );
}
