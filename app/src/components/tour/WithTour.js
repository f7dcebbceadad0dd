import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { useTour } from '../../data/tours/useTour.js';
import { EmptyState } from '../EmptyState.js';
import { ErrorState } from '../ErrorState.js';
import { LoadingState } from '../LoadingState.js';
import { Screen } from '../Screen.js';

/** Hands `{tour, track}` to its child function, and fills the screen until they are there. */
export function WithTour({ tourId, children }) {
  const { t } = useTranslation();
  const { status, tour, track, retry } = useTour(tourId);

  if (status === 'ready') return children({ tour, track });

  return (
    <Screen hasBack>
      {status === 'loading' && <LoadingState />}
      {status === 'missing' && <EmptyState icon={RouteOff} title={t('tours.missing')} />}
      {status === 'failed' && <ErrorState onRetry={retry} />}
    </Screen>
  );
}
