import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { createCourse } from '@radblatt/shared/touring/createCourse.js';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton.js';
import { IconPin } from '../../components/companion/IconPin.js';
import { STOP_ICONS } from '../../components/companion/stopIcons.js';
import { CycleMap } from '../../components/map/CycleMap.js';
import { MapWithPanel } from '../../components/MapWithPanel.js';
import { TourLine } from '../../components/tour/TourLine.js';
import { useScreenInsets } from '../../components/useScreenInsets.js';
import { trackOfStage } from '../../data/companion/trackOfStage.js';
import { PositionDot } from '../Map/position/PositionDot.js';
import { AheadPanel } from './AheadPanel.js';

export function Ahead({ stage, tour, tourTrack }) {
  const { t } = useTranslation();
  const { top } = useScreenInsets();
  const camera = useRef(null);
  const [shownPlace, setShownPlace] = useState(null);
  const course = useMemo(() => createCourse(trackOfStage(tourTrack, stage)), [tourTrack, stage]);
  const [initialView] = useState(() => ({ bbox: bboxOf(course.track.geometry) }));

  function handleShow(place) {
    setShownPlace(place);
    camera.current.show({ position: [place.lon, place.lat], zoom: CYCLE_MAP_NATIVE_ZOOM + 1 });
  }

  return (
    <MapWithPanel
      tone="light"
      panelShare={0.62}
      isPanelScrolling={false}
      overlay={<BackButton kind="floating" />}
      map={
        <CycleMap ref={camera} initialView={initialView} padding={{ top }}>
          <TourLine track={course.track} />
          <PositionDot />
          {shownPlace && (
            <IconPin
              icon={STOP_ICONS[shownPlace.type]}
              label={shownPlace.name ?? t(`companion.kinds.${shownPlace.type}`)}
              position={[shownPlace.lon, shownPlace.lat]}
            />
          )}
        </CycleMap>
      }
      panel={
        <AheadPanel
          stage={stage}
          tourName={tour.name}
          course={course}
          shownPlace={shownPlace}
          onShow={handleShow}
        />
      }
    />
  );
}
