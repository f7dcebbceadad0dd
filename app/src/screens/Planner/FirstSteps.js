import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { PillButton } from '../../components/PillButton.js';
import { usePlanActions } from '../../data/planner/usePlanner.js';
import { spacing } from '../../theme/index.js';

/** What to do while the plan has no leg yet. */
export function FirstSteps({ hasStart }) {
  const { t } = useTranslation();
  const actions = usePlanActions();
  const step = hasStart ? 'planner.steps.next' : 'planner.steps.start';

  return (
    <>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {t(`${step}.title`)}
        </AppText>
        <AppText tone="muted">{t(`${step}.message`)}</AppText>
      </View>
      {!hasStart && (
        <PillButton
          kind="plain"
          isCompact
          icon={LocateFixed}
          label={t('planner.startAtPosition')}
          style={styles.button}
          onPress={actions.addOwnPosition}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  button: { alignSelf: 'flex-start' },
});
