import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapCircle } from '../../../components/map/MapCircle.js';
import { MapPin } from '../../../components/map/MapPin.js';
import { useFix } from '../../../data/position/usePosition.js';
import { colors, radii } from '../../../theme/index.js';

export function PositionDot() {
  const { t } = useTranslation();
  const fix = useFix();

  if (!fix) return null;

  return (
    <>
      <MapCircle centre={fix.position} radiusM={fix.accuracyM} fillColour={colors.accentHalo} />
      <MapPin position={fix.position} label={t('position.dot')} level="foreground">
        <View style={styles.halo}>
          <View style={styles.dot} />
        </View>
      </MapPin>
    </>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.accentHalo },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
});
