import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Sheet } from '../../components/Sheet.js';
import { isLoop } from '../../data/planner/plan.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';
import { useFormat } from '../../i18n/useFormat.js';
import { Menu } from './Menu.js';
import { roleName } from './waypointRoles.js';

export function WaypointSheet({ index, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { waypoints } = usePlan();
  const actions = usePlanActions();

  const waypoint = waypoints[index];
  const endsHere = index === waypoints.length - 1 || (index === 0 && isLoop(waypoints));
  const choices = [
    !endsHere && {
      icon: CornerDownLeft,
      title: t(index === 0 ? 'planner.closeLoop' : 'planner.comeBack'),
      onPress: () => actions.add(waypoint),
    },
    { icon: Trash, title: t('planner.removeWaypoint'), onPress: () => actions.remove(index) },
  ];

  return (
    <Sheet
      eyebrow={
        index === 0
          ? t('planner.title')
          : t('planner.after', { distance: format.distance(waypoint.alongM) })
      }
      title={waypoint.name ?? roleName(t, index, waypoints)}
      onClose={onClose}
    >
      <AppText tone="muted">{t('planner.tips.drag')}</AppText>
      <Menu choices={choices} onClose={onClose} />
    </Sheet>
  );
}
