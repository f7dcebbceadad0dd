import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme/index.js';
import { useSurface } from './Surface.js';
import { Touchable } from './Touchable.js';

const looksOn = surface => ({
  grey: { color: surface.text, backgroundColor: surface.fill },
  floating: { color: colors.text, backgroundColor: colors.white, ...shadows.floating },
  accent: { color: colors.white, backgroundColor: colors.accent, ...shadows.glow },
  danger: {
    color: surface.danger,
    backgroundColor: surface.isInk ? surface.fill : colors.dangerTint,
  },
});

/** A button that shows only an icon. `label` is what a screen reader says. */
export function RoundButton({ icon: Icon, label, kind = 'grey', style, ...touchableProps }) {
  const { color, ...look } = looksOn(useSurface())[kind];

  return (
    <Touchable aria-label={label} style={[styles.button, look, style]} {...touchableProps}>
      <Icon color={color} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
