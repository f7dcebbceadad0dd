import Navigation from 'lucide-react-native/icons/navigation';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.js';
import { useRide } from '../../../data/companion/useRide.js';
import { useFormat } from '../../../i18n/useFormat.js';

export function OffLineNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const { progress } = useRide();
  if (!progress?.wayBack) return null;

  const distance = format.distance(progress.wayBack.offM);

  if (progress.status === 'approaching') {
    return <Notice isFloating icon={Navigation} title={t('companion.ride.toTour', { distance })} />;
  }

  return (
    <Notice
      isFloating
      tone="warning"
      icon={RouteOff}
      title={t('companion.ride.offLine')}
      message={t('companion.ride.wayBack', { distance })}
    />
  );
}
