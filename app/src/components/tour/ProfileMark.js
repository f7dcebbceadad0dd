import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { MapPin } from '../map/MapPin.js';

/** The spot that is marked on the elevation chart. */
export function ProfileMark({ position }) {
  const { t } = useTranslation();
  if (!position) return null;

  return (
    <MapPin position={position} label={t('tours.chart.mark')} level="foreground">
      <View style={styles.mark} />
    </MapPin>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
});
