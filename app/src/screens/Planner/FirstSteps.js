import CirclePlus from 'lucide-react-native/icons/circle-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { PillButton } from '../../components/PillButton.js';
import { usePlanActions } from '../../data/planner/usePlanner.js';
import { colors, sizes, spacing } from '../../theme/index.js';

const TIP_ICONS = { drag: Move, pull: CirclePlus, straighten: Ruler };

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
      {hasStart ? (
        Object.entries(TIP_ICONS).map(([tip, Icon]) => (
          <View key={tip} style={styles.tip}>
            <Icon color={colors.accentOnInk} size={sizes.smallIcon} />
            <AppText variant="caption" style={styles.tipText}>
              {t(`planner.tips.${tip}`)}
            </AppText>
          </View>
        ))
      ) : (
        <PillButton
          kind="ink"
          icon={LocateFixed}
          label={t('planner.startAtPosition')}
          onPress={actions.addOwnPosition}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
