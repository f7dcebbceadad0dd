import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoicePill } from '../../components/ChoicePill.js';
import { spacing } from '../../theme/index.js';

const TOUR_TYPES = ['expert', 'signposted', 'own'];

/** The tabs share the width, and scroll only when large text needs more. */
export function TourTabs({ type, onChange }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {TOUR_TYPES.map(tabType => (
        <ChoicePill
          key={tabType}
          role="tab"
          label={t(`tours.tabs.${tabType}`)}
          isChosen={tabType === type}
          onPress={() => onChange(tabType)}
          style={styles.tab}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
