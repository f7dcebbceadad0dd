import Flag from 'lucide-react-native/icons/flag';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';
import { useFormat } from '../../i18n/useFormat.js';
import { Menu } from './Menu.js';

/** What can be done with a leg. `position` is where on it the rider tapped. */
export function LegSheet({ index, position, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mode, lengthM, failure } = usePlan().legs[index];
  const actions = usePlanActions();

  const choices = [
    {
      icon: MapPinPlus,
      title: t('planner.leg.insert'),
      onPress: () => actions.split(index, position),
    },
    !['routed', 'routing'].includes(mode) && {
      icon: Route,
      title: t('planner.leg.route'),
      onPress: () => actions.route(index),
    },
    mode !== 'straight' && {
      icon: Ruler,
      title: t('planner.leg.straighten'),
      subtitle: t('planner.straightHint'),
      onPress: () => actions.straighten(index),
    },
    { icon: Flag, title: t('planner.leg.continueTo'), onPress: () => actions.add({ position }) },
  ];

  return (
    <Sheet
      eyebrow={`${format.distance(lengthM)} · ${t(`planner.modes.${mode}`)}`}
      title={t('planner.leg.title', { from: index + 1, to: index + 2 })}
      onClose={onClose}
    >
      {failure && <Notice tone="warning" message={t(`planner.failures.${failure}`)} />}
      <Menu choices={choices} onClose={onClose} />
    </Sheet>
  );
}
