import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { useMapView } from '../map/mapContext.js';
import { MapLine } from '../map/MapLine.js';
import { MapPin } from '../map/MapPin.js';
import { directionArrows } from './directionArrows.js';
import { drawnCourseOf } from './drawnCourse.js';

const TURN_STEP_DEG = 10;

/** A tour on the map, with its start, its end and its direction. */
export function TourLine({ track, hasArrows = true }) {
  const { t } = useTranslation();
  const view = useMapView();
  const course = useMemo(() => drawnCourseOf(track), [track]);

  const renderArrow = ({ alongM, position, bearing }) => {
    const turnDeg = Math.round((bearing - view.heading) / TURN_STEP_DEG) * TURN_STEP_DEG;
    return (
      <MapPin
        key={alongM}
        position={position}
        label={t('tours.line.direction')}
        redrawKey={turnDeg}
      >
        <View style={[styles.disc, styles.arrow, { transform: [{ rotate: `${turnDeg}deg` }] }]}>
          <ChevronUp color={colors.white} size={14} strokeWidth={4} />
        </View>
      </MapPin>
    );
  };

  return (
    <>
      <MapLine testID="tour-line" {...course.track} colour={colors.accent} />
      {hasArrows && directionArrows(course, view).map(renderArrow)}
      <MapPin position={track.geometry.at(-1)} label={t('tours.line.end')}>
        <View style={[styles.disc, styles.end, { backgroundColor: colors.ink }]}>
          <Flag color={colors.white} fill={colors.white} size={13} />
        </View>
      </MapPin>
      <MapPin position={track.geometry[0]} label={t('tours.line.start')} level="foreground">
        <View style={[styles.disc, styles.end, { backgroundColor: colors.successText }]}>
          <Play color={colors.white} fill={colors.white} size={12} />
        </View>
      </MapPin>
    </>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  arrow: { width: 16, height: 16, backgroundColor: colors.accent },
  end: { width: 28, height: 28, borderWidth: 2, borderColor: colors.white },
});
