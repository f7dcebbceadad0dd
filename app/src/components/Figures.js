import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

// Up to so many characters in all, a row of full-size figures fits the narrowest phone.
const MAX_FULL_SIZE_CHARS = 13;

/** A row of large numbers, each `{label, value, unit}`. */
export function Figures({ items, isSmall = false, style }) {
  const charCount = items.reduce((sum, { value }) => sum + String(value).length, 0);
  const isTight = !isSmall && charCount > MAX_FULL_SIZE_CHARS;

  return (
    <View style={[styles.row, style]}>
      {items.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}
          style={styles.figure}
        >
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
            {Boolean(unit) && (
              <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
                {`, ${unit}`}
              </AppText>
            )}
          </AppText>
          <AppText
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[isTight && styles.tight, isSmall && styles.small]}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1 },
  tight: { fontSize: 30 },
  small: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
});
