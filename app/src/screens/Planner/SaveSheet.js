import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TourNameSheet } from '../../components/tour/TourNameSheet.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';

function nameFromEnds(waypoints) {
  const [from, to] = [waypoints[0]?.name, waypoints.at(-1)?.name];
  return from && to && from !== to ? `${from} – ${to}` : '';
}

export function SaveSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, waypoints, isEditing } = usePlan();
  const actions = usePlanActions();

  async function save(tourName) {
    const tourId = await actions.save(tourName);
    onClose();
    if (isEditing) navigation.popTo('TourDetail', { tourId });
    else navigation.replace('TourDetail', { tourId });
  }

  return (
    <TourNameSheet
      isOpen={isOpen}
      eyebrow={t('planner.title')}
      title={t(isEditing ? 'planner.saveChanges' : 'planner.saveTour')}
      initialName={name || nameFromEnds(waypoints)}
      onSave={save}
      onClose={onClose}
    />
  );
}
