import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useConfirm } from '../../components/useConfirm.js';
import { isLoop } from '../../data/planner/plan.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';
import { Menu } from './Menu.js';

export function OptionsSheet({ onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { waypoints, legs, isEditing, isDrawingStraight } = usePlan();
  const actions = usePlanActions();

  async function discard() {
    const isSure = await confirm({
      title: t('planner.discard.title'),
      message: t(isEditing ? 'planner.discard.editMessage' : 'planner.discard.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('planner.keepDraft'),
      isDestructive: true,
    });
    if (isSure) actions.discard();
  }

  const choices = [
    { icon: LocateFixed, title: t('planner.addPosition'), onPress: actions.addOwnPosition },
    legs.length > 0 && {
      icon: ArrowLeftRight,
      title: t('planner.reverse'),
      onPress: actions.reverse,
    },
    legs.length > 0 &&
      !isLoop(waypoints) && {
        icon: CornerDownLeft,
        title: t('planner.closeLoop'),
        onPress: () => actions.add(waypoints[0]),
      },
    (waypoints.length > 0 || isEditing) && {
      icon: Trash,
      title: t('planner.discard.action'),
      onPress: discard,
    },
  ];

  return (
    <Sheet eyebrow={t('planner.title')} title={t('planner.options')} onClose={onClose}>
      <SwitchRow
        title={t('planner.drawStraight')}
        subtitle={t('planner.straightHint')}
        value={isDrawingStraight}
        onChange={actions.drawStraight}
      />
      <Menu choices={choices} onClose={onClose} />
    </Sheet>
  );
}
