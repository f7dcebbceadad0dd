import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { usePlannerLaunch } from '../../data/planner/usePlannerLaunch.js';

export function PlannerRows({ tour }) {
  const { t } = useTranslation();
  const planner = usePlannerLaunch();

  return (
    <>
      {tour.origin === 'planned' && (
        <ListRow
          icon={Route}
          title={t('tours.actions.editPlan')}
          onPress={() => planner.edit(tour.id)}
        />
      )}
      <ListRow
        icon={CopyPlus}
        title={t('tours.actions.duplicate')}
        onPress={() => planner.duplicate(tour.id)}
      />
    </>
  );
}
