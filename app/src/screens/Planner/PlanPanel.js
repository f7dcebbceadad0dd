import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { TourFigures } from '../../components/tour/TourFigures.js';
import { usePlan } from '../../data/planner/usePlanner.js';
import { spacing } from '../../theme/index.js';
import { PanelHandle } from '../Map/PanelHandle.js';
import { FirstSteps } from './FirstSteps.js';
import { PlanDetails } from './PlanDetails.js';

export function PlanPanel({ folding, ...detailsProps }) {
  const { t } = useTranslation();
  const { waypoints, legs, figures, name, isEditing } = usePlan();

  if (folding.isCollapsed) {
    return (
      <>
        <PanelHandle folding={folding} />
        <TourFigures isSmall figures={figures} />
      </>
    );
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <PanelHandle folding={folding} />
      {isEditing && (
        <AppText variant="eyebrow" tone="accent" numberOfLines={1}>
          {t('planner.editing', { name })}
        </AppText>
      )}
      {legs.length === 0 ? (
        <FirstSteps hasStart={waypoints.length > 0} />
      ) : (
        <>
          <TourFigures figures={figures} />
          <PlanDetails {...detailsProps} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
