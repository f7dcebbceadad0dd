import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { ChoicePill } from './ChoicePill.js';

/** One choice among a few `{value, label, icon}`. The row scrolls sideways unless it wraps. */
export function ChoicePills({ label, options, value, onChange, isWrapping = false, style }) {
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    >
      {options.map(option => (
        <ChoicePill
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (isWrapping) return pills;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
