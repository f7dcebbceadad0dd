import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { usePlannerLaunch } from '../../../data/planner/usePlannerLaunch.js';

export function SpotSheet({ position, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planner = usePlannerLaunch();
  // In every language as other maps and rescue services take it: latitude first, with points.
  const coordinates = `${position[1].toFixed(5)}, ${position[0].toFixed(5)}`;

  function addHighlight() {
    onClose();
    navigation.navigate('HighlightEditor', { position });
  }

  function planFromHere() {
    onClose();
    planner.planFrom(position);
  }

  const actions = (
    <>
      <PillButton icon={MapPinPlus} label={t('tours.map.addHighlight')} onPress={addHighlight} />
      <PillButton
        kind="plain"
        icon={Route}
        label={t('tours.map.planFromHere')}
        onPress={planFromHere}
      />
    </>
  );

  return (
    <Sheet eyebrow={t('tours.map.spot')} title={coordinates} actions={actions} onClose={onClose} />
  );
}
