import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat.js';
import { gradientColors } from '../../theme/gradientColors.js';
import { radii, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.js';
import { BAND_GRADIENTS } from './chartShapes.js';

/** What the elevation chart's colours mean. */
export function GradientKey() {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.key}>
      {Object.entries(BAND_GRADIENTS).map(([band, gradient]) => (
        <View key={band} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: gradientColors[band] }]} />
          <AppText variant="caption" tone="muted">
            {t(`tours.chart.key.${band}`, { gradient: format.percent(gradient) })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
