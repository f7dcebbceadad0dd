import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { useSurface } from './Surface.js';
import { Touchable } from './Touchable.js';

const CHECKABLE_ROLES = ['radio', 'checkbox', 'switch'];

export function ChoicePill({ label, icon: Icon, isChosen, role = 'radio', style, ...rest }) {
  const surface = useSurface();
  const color = isChosen ? surface.background : surface.text;
  const look = isChosen
    ? { backgroundColor: surface.text, borderColor: surface.text }
    : { borderColor: surface.line };
  const isCheckable = CHECKABLE_ROLES.includes(role);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isChosen : undefined}
      aria-selected={isCheckable ? undefined : isChosen}
      style={[styles.pill, look, style]}
      {...rest}
    >
      {Icon && <Icon color={color} size={sizes.smallIcon} />}
      <AppText variant="caption" numberOfLines={1} style={[styles.label, { color }]}>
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
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
