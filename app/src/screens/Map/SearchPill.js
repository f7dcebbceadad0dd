import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';

/** Looks like the search field, and opens the screen that holds it. */
export function SearchPill({ label, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.pill} onPress={onPress}>
      <Search color={colors.text} size={sizes.icon} />
      <AppText tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
  label: { flex: 1 },
});
