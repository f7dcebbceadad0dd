import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { InkPanel } from '../../components/InkPanel.js';
import { selectSubscription } from '../../data/entitlements/entitlementsSlice.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { DownloadAllButton } from './DownloadAllButton.js';
import { PendingNotice } from './PendingNotice.js';
import { PlanButton } from './PlanButton.js';
import { RenewalNotice } from './RenewalNotice.js';
import { StoreLinks } from './StoreLinks.js';

function Offer() {
  const { t } = useTranslation();

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('store.subscription.offer')}
      </AppText>
      <View style={styles.plans}>
        <PlanButton plan="yearly" isFeatured />
        <PlanButton plan="weekly" />
      </View>
      <PendingNotice productIds={Object.values(SUBSCRIPTION_PRODUCT_IDS)} />
      <AppText variant="caption" tone="muted">
        {t('store.subscription.terms')}
      </AppText>
    </>
  );
}

function RunningPlan({ subscription: { productId, expiresAt, willRenew } }) {
  const { t } = useTranslation();
  const format = useFormat();

  const plan = productId === SUBSCRIPTION_PRODUCT_IDS.yearly ? 'yearly' : 'weekly';
  const date = format.date(expiresAt);

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          {t(`store.plans.${plan}.running`)}
        </AppText>
        <AppText tone="muted">
          {t(willRenew ? 'store.subscription.renewsOn' : 'store.subscription.endsOn', { date })}
        </AppText>
      </View>
      <RenewalNotice />
      <DownloadAllButton />
    </>
  );
}

export function SubscriptionCard() {
  const { t } = useTranslation();
  const subscription = useSelector(selectSubscription);

  return (
    <InkPanel>
      <AppText variant="eyebrow" tone="accent" style={styles.eyebrow}>
        {t('store.subscription.name')}
      </AppText>
      {subscription ? <RunningPlan subscription={subscription} /> : <Offer />}
      <StoreLinks />
    </InkPanel>
  );
}

const styles = StyleSheet.create({
  eyebrow: { marginBottom: -spacing.sm },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
