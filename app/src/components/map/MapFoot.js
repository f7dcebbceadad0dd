import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, spacing } from '../../theme/index.js';
import { useMapView } from './mapContext.js';
import { MapLabel } from './MapLabel.js';
import { scaleBarLength } from './scaleBarLength.js';

export const MAP_FOOT_DP = 42;
const MAX_SCALE_BAR_DP = 88;

/** The scale bar and the attribution. They keep right, as the platform's logo is on the left. */
export function MapFoot({ bottom }) {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { metresPerDp } = useMapView();

  const { count, symbol, metres } = scaleBarLength(MAX_SCALE_BAR_DP * metresPerDp, format.units);
  const length = `${format.number(count)} ${symbol}`;

  return (
    <View style={[styles.foot, { bottom, right: insets.right }]}>
      <MapLabel text={length} aria-label={t('map.scale', { length })}>
        <View style={[styles.bar, { width: metres / metresPerDp }]} />
      </MapLabel>
      <MapLabel text={t('map.attribution')} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    alignItems: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
