import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../theme/index.js';
import { RoundButton } from './RoundButton.js';

export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.pill, style]}>
      <Search color={colors.muted} size={sizes.icon} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <RoundButton
          icon={X}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  clear: { backgroundColor: colors.transparent },
});
