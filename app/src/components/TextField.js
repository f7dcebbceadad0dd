import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../theme/index.js';
import { AppText } from './AppText.js';

const COUNTED_FROM_SHARE = 0.75;

/**
 * A labelled input with its error beside it. It keeps its own text: in a sheet, a value from the
 * owner would arrive one render late and move the cursor.
 */
export function TextField({ label, initialValue = '', onChangeText, error, ...inputProps }) {
  const [text, setText] = useState(initialValue);
  const [isFocused, setIsFocused] = useState(false);
  const { maxLength, multiline } = inputProps;
  const isNearLimit = text.length >= maxLength * COUNTED_FROM_SHARE;

  const handleChangeText = newText => {
    setText(newText);
    onChangeText(newText);
  };

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="eyebrow" tone="muted" aria-hidden>
          {label}
        </AppText>
        {isNearLimit && (
          <AppText variant="caption" tone="muted">{`${text.length} / ${maxLength}`}</AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType={multiline ? 'default' : 'done'}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.white,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
