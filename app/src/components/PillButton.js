import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { useIsInButtonRow } from './ButtonRow.js';
import { useSurface } from './Surface.js';
import { Touchable } from './Touchable.js';

const LIGHT_LOOKS = {
  accent: { color: colors.white, backgroundColor: colors.accent, ...shadows.glow },
  plain: { color: colors.text, backgroundColor: colors.white, borderColor: colors.outline },
  danger: { color: colors.dangerText, backgroundColor: colors.dangerTint },
  ink: { color: colors.white, backgroundColor: colors.ink },
};

const INK_LOOKS = {
  accent: LIGHT_LOOKS.accent,
  plain: { color: colors.white, backgroundColor: colors.inkRaised },
  danger: { color: colors.dangerOnInk, backgroundColor: colors.inkRaised },
  ink: { color: colors.text, backgroundColor: colors.white },
};

export function PillButton({
  label,
  kind = 'accent',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { isInk } = useSurface();
  const isInRow = useIsInButtonRow();
  const { color, ...look } = (isInk ? INK_LOOKS : LIGHT_LOOKS)[kind];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.pill, isCompact && styles.compact, isInRow && styles.inRow, look, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {Icon && !isBusy && <Icon color={color} size={isCompact ? sizes.smallIcon : sizes.icon} />}
      <AppText variant="strong" maxFontSizeMultiplier={1.4} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: spacing.lg },
  inRow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
