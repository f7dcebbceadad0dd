import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useMapView } from '../../../components/map/mapContext.js';
import { MapPin } from '../../../components/map/MapPin.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../../theme/index.js';
import { marksInView } from './marksInView.js';

const MARK_SIZE = { width: 48, height: 24 };

export function DistanceMarks({ course }) {
  const view = useMapView();
  const unit = UNIT_SYSTEMS[useFormat().units].long;

  return marksInView(course, view, unit.metres).map(({ number, position }) => (
    <MapPin key={number} position={position} label={`${number} ${unit.symbol}`} size={MARK_SIZE}>
      <View style={styles.mark}>
        <AppText allowFontScaling={false} style={styles.number}>
          {number}
        </AppText>
      </View>
    </MapPin>
  ));
}

const styles = StyleSheet.create({
  // Square, so that it is taken neither for the rider nor for a numbered junction.
  mark: {
    minWidth: MARK_SIZE.height,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.white,
  },
  number: { color: colors.accent, fontSize: 13, lineHeight: 20, fontWeight: '800' },
});
