import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useProduct } from '../../data/billing/useProduct.js';
import { colors, radii, spacing } from '../../theme/index.js';

const ACCENT = { tone: 'accent', tint: colors.accentTint };
const WARNING = { tone: 'warning', tint: colors.warningTint };

// The other statuses need no badge: they show as a price, a progress bar or a notice.
const LOOKS = {
  free: ACCENT,
  owned: ACCENT,
  subscribed: ACCENT,
  pending: WARNING,
  queued: { tone: 'muted', tint: colors.row },
  downloaded: { tone: 'success', tint: colors.successTint },
  updateAvailable: WARNING,
};

export function RegionBadges({ region, status: { access, state } }) {
  const { t } = useTranslation();
  const { isPending } = useProduct(region.productId);

  const names = [isPending ? 'pending' : access, state].filter(name => name in LOOKS);
  if (names.length === 0) return null;

  return (
    <View style={styles.badges}>
      {names.map(name => (
        <View key={name} style={[styles.badge, { backgroundColor: LOOKS[name].tint }]}>
          <AppText variant="caption" tone={LOOKS[name].tone} style={styles.label}>
            {t(`store.status.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.sm,
  },
  label: { fontSize: 13, fontWeight: '600' },
});
