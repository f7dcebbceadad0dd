import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat.js';
import { gradientColors } from '../../theme/gradientColors.js';
import { radii, spacing } from '../../theme/index.js';
import { ChartLabel } from './ChartLabel.js';
import { BAND_GRADIENTS } from './chartShapes.js';

/** What the colours of a chart's climbs mean. */
export function GradientKey({ runs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bands = Object.keys(BAND_GRADIENTS).filter(band => runs.some(run => run.band === band));

  return (
    <View style={styles.key}>
      {bands.map(band => (
        <View key={band} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: gradientColors[band] }]} />
          <ChartLabel>
            {t(`tours.chart.key.${band}`, { gradient: format.percent(BAND_GRADIENTS[band]) })}
          </ChartLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', gap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
