import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useFormat } from '../../i18n/useFormat.js';
import { radii, spacing } from '../../theme/index.js';

const MIN_SHOWN_KM = 0.01;

/** How the plan's kilometres divide among the kinds of a `topic`, in the order of `colours`. */
export function ShareBar({ topic, kmByKind, colours }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = Object.entries(colours)
    .filter(([kind]) => kmByKind[kind] >= MIN_SHOWN_KM)
    .map(([kind, backgroundColor]) => ({ kind, backgroundColor, metres: kmByKind[kind] * 1000 }));

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="eyebrow" tone="muted">
        {t(`planner.${topic}.title`)}
      </AppText>
      <View style={styles.bar}>
        {shares.map(({ kind, backgroundColor, metres }) => (
          <View key={kind} style={[styles.share, { flexGrow: metres, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.key}>
        {shares.map(({ kind, backgroundColor, metres }) => (
          <View key={kind} accessible style={styles.entry}>
            <View style={[styles.dot, { backgroundColor }]} />
            <AppText variant="caption">{t(`planner.${topic}.${kind}`)}</AppText>
            <AppText variant="caption" tone="muted">
              {format.distance(metres)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  share: { flexBasis: 2 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
