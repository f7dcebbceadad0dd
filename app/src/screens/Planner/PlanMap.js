import { bboxContains, bboxOf } from '@radblatt/shared/geo/bbox.js';
import { MAX_WAYPOINTS } from '@radblatt/shared/limits.js';
import { useNavigation } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton.js';
import { CycleMap } from '../../components/map/CycleMap.js';
import { RoundButton } from '../../components/RoundButton.js';
import { ProfileMark } from '../../components/tour/ProfileMark.js';
import { useStartView } from '../../data/map/useStartView.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';
import { LayerButton } from '../Map/LayerButton.js';
import { MapControls, useControlsPadding } from '../Map/MapControls.js';
import { PositionDot } from '../Map/position/PositionDot.js';
import { SearchPill } from '../Map/SearchPill.js';
import { HighlightPins } from '../Map/tours/HighlightPins.js';
import { LegLine } from './LegLine.js';
import { WarningPins } from './WarningPins.js';
import { WaypointPins } from './WaypointPins.js';

function viewOfPlan(track, waypoints, startView) {
  if (waypoints.length === 0) return startView;
  if (waypoints.length === 1) return { position: waypoints[0].position, zoom: startView.zoom };
  return { bbox: bboxOf(track.geometry) };
}

export function PlanMap({ camera, markedPosition, onWaypointPress, onLegPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track, waypoints, legs, summary } = usePlan();
  const actions = usePlanActions();
  const startView = useStartView();
  const padding = useControlsPadding();
  const view = useRef(null);
  const [initialView] = useState(() => viewOfPlan(track, waypoints, startView));

  const showWholePlan = () => camera.current.show(viewOfPlan(track, waypoints, startView));

  // A waypoint from the search or from the rider's position can lie anywhere.
  const lastWaypoint = waypoints.at(-1);
  const revealLastWaypoint = useEffectEvent(() => {
    const isOutOfSight =
      lastWaypoint && view.current && !bboxContains(view.current.bbox, lastWaypoint.position);
    if (isOutOfSight) showWholePlan();
  });
  useEffect(() => revealLastWaypoint(), [lastWaypoint?.id]);

  const controls = (
    <MapControls
      bar={
        <>
          <BackButton kind="floating" />
          <SearchPill
            label={t('planner.search')}
            onPress={() => navigation.navigate('Search', { purpose: 'waypoint' })}
          />
        </>
      }
      buttons={
        <>
          <LayerButton />
          {legs.length > 0 && (
            <RoundButton
              kind="floating"
              icon={Scan}
              label={t('planner.showWhole')}
              onPress={showWholePlan}
            />
          )}
        </>
      }
    />
  );

  return (
    <CycleMap
      ref={camera}
      initialView={initialView}
      padding={padding}
      overlay={controls}
      onPress={position => actions.add({ position })}
      onViewChange={newView => (view.current = newView)}
    >
      {legs.map((leg, index) => (
        <LegLine
          key={leg.id}
          leg={leg}
          number={index + 1}
          onPress={position => onLegPress(index, position)}
          onPull={waypoints.length < MAX_WAYPOINTS ? to => actions.insert(index, to) : undefined}
        />
      ))}
      <WarningPins warnings={summary.warnings} />
      <HighlightPins
        onPress={({ lon, lat, title }) => actions.add({ position: [lon, lat], name: title })}
      />
      <PositionDot />
      {markedPosition && <ProfileMark position={markedPosition} />}
      <WaypointPins waypoints={waypoints} onPress={onWaypointPress} />
    </CycleMap>
  );
}
