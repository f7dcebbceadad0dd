import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { segmentsOf, trackFromSegments } from '@radblatt/shared/track/segments.js';
import { simplifyLines } from '@radblatt/shared/track/simplify.js';
import Moon from 'lucide-react-native/icons/moon';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconPin } from '../../components/companion/IconPin.js';
import { CycleMap } from '../../components/map/CycleMap.js';
import { MapLine } from '../../components/map/MapLine.js';
import { TourLine } from '../../components/tour/TourLine.js';
import { useScreenInsets } from '../../components/useScreenInsets.js';
import { colors } from '../../theme/index.js';

const OTHER_DAYS_DETAIL = { toleranceM: 20, maxPoints: 2000 };

/** The whole tour, with the chosen day standing out and a pin to drag for each night. */
export function DaysMap({ course, dayTrack, nights, onNightDrop }) {
  const { t } = useTranslation();
  const { top } = useScreenInsets();
  const camera = useRef(null);
  const bbox = useMemo(() => bboxOf(dayTrack.geometry), [dayTrack]);
  const wholeLine = useMemo(
    () => trackFromSegments(simplifyLines(segmentsOf(course.track), OTHER_DAYS_DETAIL)),
    [course],
  );

  useEffect(() => {
    camera.current.show({ bbox });
  }, [bbox]);

  return (
    <CycleMap ref={camera} initialView={{ bbox }} padding={{ top }}>
      <MapLine {...wholeLine} colour={colors.accentOnInk} width={4} level="background" />
      <TourLine track={dayTrack} />
      {nights.map(({ alongM }, index) => (
        <IconPin
          key={alongM}
          icon={Moon}
          label={t('companion.days.night', { number: index + 1 })}
          position={course.pointAt(alongM)}
          onDragEnd={position => onNightDrop(index, position)}
        />
      ))}
    </CycleMap>
  );
}
