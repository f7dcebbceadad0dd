import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { selectEndingSubscription } from '../../data/entitlements/entitlementsSlice.js';

/** The warning on a subscription period's last day. Floating over the map, it can be put away. */
export function RenewalNotice({ isFloating = false }) {
  const { t } = useTranslation();
  const subscription = useSelector(selectEndingSubscription);
  const [dismissedEnd, setDismissedEnd] = useState(null);

  if (!subscription || subscription.expiresAt === dismissedEnd) return null;

  const texts = subscription.willRenew ? 'store.renewal.renews' : 'store.renewal.ends';
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={t(`${texts}.title`)}
      message={t(`${texts}.message`)}
      actionLabel={isFloating ? t('store.renewal.dismiss') : null}
      onAction={() => setDismissedEnd(subscription.expiresAt)}
      isFloating={isFloating}
    />
  );
}
