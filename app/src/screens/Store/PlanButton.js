import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useProduct } from '../../data/billing/useProduct.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** Buys the yearly or the weekly plan. */
export function PlanButton({ plan, isFeatured = false }) {
  const { t } = useTranslation();
  const { price, isBuying, buy } = useProduct(SUBSCRIPTION_PRODUCT_IDS[plan]);

  const name = t(`store.plans.${plan}.name`);
  const cost = price ? t(`store.plans.${plan}.cost`, { price }) : t('store.plans.noPrice');

  return (
    <Touchable
      aria-label={`${name}, ${cost}`}
      aria-busy={isBuying}
      isDisabled={isBuying}
      onPress={buy}
      style={[styles.button, isFeatured && styles.featured]}
    >
      <AppText variant="strong" style={styles.text}>
        {name}
      </AppText>
      {isBuying ? (
        <ActivityIndicator color={colors.white} />
      ) : (
        <AppText variant="caption" style={styles.text}>
          {cost}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inkRaised,
  },
  featured: { backgroundColor: colors.accent },
  text: { textAlign: 'center' },
});
