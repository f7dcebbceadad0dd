import { MIN_WAYPOINTS } from '@radblatt/shared/limits.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';

export function PlanActions({ onOptions, onSave }) {
  const { t } = useTranslation();
  const { waypoints, figures, summary, canUndo, canRedo } = usePlan();
  const { undo, redo } = usePlanActions();

  const hasLine = waypoints.length >= MIN_WAYPOINTS && figures.lengthKm > 0;

  return (
    <ButtonRow>
      <RoundButton icon={Undo2} label={t('planner.undo')} isDisabled={!canUndo} onPress={undo} />
      <RoundButton icon={Redo2} label={t('planner.redo')} isDisabled={!canRedo} onPress={redo} />
      <RoundButton icon={Ellipsis} label={t('planner.options')} onPress={onOptions} />
      <PillButton
        label={t('common.save')}
        isDisabled={!hasLine || summary.isRouting}
        onPress={onSave}
      />
    </ButtonRow>
  );
}
