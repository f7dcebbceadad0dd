import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useServices } from '../../data/ServicesContext.js';
import { useToast } from '../../data/toasts/useToast.js';
import { sizes, spacing } from '../../theme/index.js';

/** The foot of the subscription card: where to manage it, its terms, and the privacy policy. */
export function StoreLinks() {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();

  const links = [
    { label: t('store.subscription.manage'), url: device.billing.subscriptionsUrl },
    { label: t('store.subscription.termsLink'), url: device.billing.termsUrl },
    { label: t('store.subscription.privacyLink'), url: device.config.privacyUrl },
  ];

  const open = url =>
    device.links.open(url).catch(() => toast('store.toasts.linkFailed', { tone: 'danger' }));

  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => open(url)} style={styles.link}>
          <AppText variant="caption" tone="accent" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.md,
  },
  link: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  label: { fontWeight: '700' },
});
