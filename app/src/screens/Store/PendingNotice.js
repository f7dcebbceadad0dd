import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { selectIsPending } from '../../data/billing/billingSlice.js';

/** Shown while the store waits for the payment or approval of one of these products. */
export function PendingNotice({ productIds }) {
  const { t } = useTranslation();
  const isPending = useSelector(state => productIds.some(id => selectIsPending(state, id)));

  return isPending ? <Notice icon={Hourglass} message={t('store.pending')} /> : null;
}
