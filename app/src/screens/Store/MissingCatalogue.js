import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import {
  selectCatalogueFailure,
  selectIsCatalogueLoading,
} from '../../data/catalogue/catalogueSlice.js';
import { refreshCatalogue } from '../../data/catalogue/catalogueThunks.js';
import { useIsOnline } from '../../data/system/useIsOnline.js';

/** What stands in for the list until a catalogue has arrived for the first time. */
export function MissingCatalogue() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isLoading = useSelector(selectIsCatalogueLoading);
  const failure = useSelector(selectCatalogueFailure);

  const handleRetry = () => dispatch(refreshCatalogue());

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('store.offline.title')}
        message={t('store.offline.noCatalogue')}
      />
    );
  }
  if (isLoading) return <LoadingState label={t('store.catalogue.loading')} />;
  if (failure) {
    return (
      <ErrorState
        title={t(`store.failures.${failure}.title`)}
        message={t('store.catalogue.failed')}
        onRetry={handleRetry}
      />
    );
  }

  return (
    <EmptyState
      icon={MapIcon}
      title={t('store.catalogue.emptyTitle')}
      message={t('store.catalogue.emptyMessage')}
      actionLabel={t('common.retry')}
      onAction={handleRetry}
    />
  );
}
