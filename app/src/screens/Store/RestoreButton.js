import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { PillButton } from '../../components/PillButton.js';
import { selectIsRestoring } from '../../data/billing/billingSlice.js';
import { restorePurchases } from '../../data/billing/billingThunks.js';

export function RestoreButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRestoring = useSelector(selectIsRestoring);

  return (
    <PillButton
      kind="plain"
      isCompact
      label={t('store.restore.label')}
      aria-label={t('store.restore.spoken')}
      isBusy={isRestoring}
      onPress={() => dispatch(restorePurchases())}
    />
  );
}
