import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, sizes, spacing } from '../../theme/index.js';

/** Shows a choice as `text`, and opens its options in a sheet. The first option is the default. */
export function ListChoice({
  title,
  text,
  icon: Icon = ChevronDown,
  options,
  value,
  onChange,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const color = value === options[0].value ? colors.muted : colors.accent;

  function choose(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.text, { color }]}
        >
          {text}
        </AppText>
        <Icon color={color} size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map(option => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={
                  option.value === value && <Check color={colors.accent} size={sizes.icon} />
                }
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
  },
  text: { flexShrink: 1, fontWeight: '700' },
});
