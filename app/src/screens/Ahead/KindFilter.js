import { STOP_KINDS } from '@radblatt/shared/touring/findStops.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoicePill } from '../../components/ChoicePill.js';
import { STOP_ICONS } from '../../components/companion/stopIcons.js';
import { spacing } from '../../theme/index.js';

/** Any number of kinds can be chosen. With none, the list shows them all. */
export function KindFilter({ kinds, onChange }) {
  const { t } = useTranslation();

  const toggle = kind =>
    onChange(kinds.includes(kind) ? kinds.filter(other => other !== kind) : [...kinds, kind]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {STOP_KINDS.map(kind => (
        <ChoicePill
          key={kind}
          role="checkbox"
          icon={STOP_ICONS[kind]}
          label={t(`companion.kinds.${kind}`)}
          isChosen={kinds.includes(kind)}
          onPress={() => toggle(kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
