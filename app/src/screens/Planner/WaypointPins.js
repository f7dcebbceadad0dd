import { useTranslation } from 'react-i18next';
import { MapPin } from '../../components/map/MapPin.js';
import { usePlanActions } from '../../data/planner/usePlanner.js';
import { sizes } from '../../theme/index.js';
import { WaypointBadge } from './WaypointBadge.js';
import { isFinish } from './waypointRoles.js';

const TARGET = { width: sizes.target, height: sizes.target };

export function WaypointPins({ waypoints, onPress }) {
  const { t } = useTranslation();
  const actions = usePlanActions();

  return waypoints.map(({ id, position }, index) => (
    <MapPin
      key={id}
      position={position}
      label={t('planner.waypoint', { number: index + 1 })}
      size={TARGET}
      level="handle"
      redrawKey={`${index} ${isFinish(index, waypoints)}`}
      onPress={() => onPress(index)}
      onDragEnd={newPosition => actions.move(index, newPosition)}
    >
      <WaypointBadge number={index + 1} isFinish={isFinish(index, waypoints)} />
    </MapPin>
  ));
}
