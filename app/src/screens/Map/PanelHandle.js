import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable.js';
import { colors, sizes, spacing } from '../../theme/index.js';

/** Folds an ink panel to one row, and opens it again. */
export function PanelHandle({ folding: { canFold, isCollapsed, toggle } }) {
  const { t } = useTranslation();
  const Chevron = isCollapsed ? ChevronUp : ChevronDown;

  if (!canFold) return null;

  return (
    <Touchable
      aria-label={t(isCollapsed ? 'map.showMore' : 'map.showLess')}
      style={styles.handle}
      onPress={toggle}
    >
      <Chevron color={colors.mutedOnInk} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes little room, as it reaches into the padding above and below.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 2 * sizes.target,
    height: sizes.target,
    marginTop: -spacing.lg,
    marginBottom: -spacing.xxxl - spacing.xs,
  },
});
