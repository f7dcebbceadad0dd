import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';

const TONES = {
  accent: { color: colors.white, backgroundColor: colors.accent },
  light: { color: colors.text, backgroundColor: colors.white },
};

/** One of the main actions that float at the foot of the map. */
export function ActionPill({ icon: Icon, label, tone = 'light', iconColour, ...touchableProps }) {
  const { color, backgroundColor } = TONES[tone];

  return (
    <Touchable aria-label={label} style={[styles.pill, { backgroundColor }]} {...touchableProps}>
      <Icon color={iconColour ?? color} size={sizes.icon} />
      <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
