import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { selectHavePricesFailed } from '../../data/billing/billingSlice.js';
import { loadPrices } from '../../data/billing/billingThunks.js';
import { selectCatalogueFailure } from '../../data/catalogue/catalogueSlice.js';
import { refreshCatalogue } from '../../data/catalogue/catalogueThunks.js';
import { useIsOnline } from '../../data/system/useIsOnline.js';

/** Says why the list may be out of date, or why it has no prices. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const failure = useSelector(selectCatalogueFailure);
  const havePricesFailed = useSelector(selectHavePricesFailed);

  function handleRetry() {
    dispatch(refreshCatalogue());
    dispatch(loadPrices());
  }

  if (!isOnline) {
    return (
      <Notice icon={CloudOff} title={t('store.offline.title')} message={t('store.offline.saved')} />
    );
  }
  if (!failure && !havePricesFailed) return null;

  return (
    <Notice
      tone="warning"
      title={failure ? t(`store.failures.${failure}.title`) : t('store.noPrices.title')}
      message={failure ? t('store.catalogue.saved') : t('store.noPrices.message')}
      actionLabel={t('common.retry')}
      onAction={handleRetry}
    />
  );
}
