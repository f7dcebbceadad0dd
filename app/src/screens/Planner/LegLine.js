import { segmentsOf, trackFromSegments } from '@radblatt/shared/track/segments.js';
import { simplifyLines } from '@radblatt/shared/track/simplify.js';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapView } from '../../components/map/mapContext.js';
import { MapLabel } from '../../components/map/MapLabel.js';
import { MapLine } from '../../components/map/MapLine.js';
import { MapPin } from '../../components/map/MapPin.js';
import { followsWays } from '../../data/planner/plan.js';
import { colors, radii, sizes } from '../../theme/index.js';
import { legColors } from '../../theme/plannerColors.js';

const DETAIL = { toleranceM: 2, maxPoints: 1500 };
const MIN_LEG_FOR_HANDLE_DP = 3 * sizes.target;
const HANDLE_TARGET = { width: sizes.target, height: sizes.target };
const FLAG_SIZE = { width: 110, height: 44 };

/** One leg. With `onPull`, its middle has a handle that can be dragged out to a new waypoint. */
export function LegLine({ leg, number, onPress, onPull }) {
  const { t } = useTranslation();
  const { metresPerDp } = useMapView();
  const line = useMemo(
    () => trackFromSegments(simplifyLines(segmentsOf(leg.track), DETAIL)),
    [leg.track],
  );

  const hasRoom = leg.lengthM / metresPerDp >= MIN_LEG_FOR_HANDLE_DP;
  const hasHandle = Boolean(onPull) && hasRoom && leg.mode !== 'routing';
  const notRouted = t('planner.modes.unrouted');

  return (
    <>
      <MapLine
        {...line}
        testID="leg"
        colour={legColors[leg.mode]}
        isDashed={!followsWays(leg.mode)}
        onPress={onPress}
      />
      {leg.mode === 'unrouted' && (
        <MapPin position={leg.middle} label={notRouted} size={FLAG_SIZE} anchor="bottom">
          <MapLabel isBold text={notRouted} />
        </MapPin>
      )}
      {hasHandle && (
        <MapPin
          position={leg.middle}
          label={t('planner.leg.handle', { number })}
          size={HANDLE_TARGET}
          level="foreground"
          onPress={() => onPress(leg.middle)}
          onDragEnd={onPull}
        >
          <View style={styles.handle}>
            <Plus color={colors.accent} size={12} strokeWidth={4} />
          </View>
        </MapPin>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.white,
  },
});
