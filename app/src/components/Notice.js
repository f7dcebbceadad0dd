import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { PillButton } from './PillButton.js';
import { SurfaceContext, SURFACES, useSurface } from './Surface.js';

const TONES = {
  info: { icon: Info, colorName: 'accent', tint: colors.accentTint },
  success: { icon: CircleCheck, colorName: 'success', tint: colors.successTint },
  warning: { icon: TriangleAlert, colorName: 'warning', tint: colors.warningTint },
  danger: { icon: CircleAlert, colorName: 'danger', tint: colors.dangerTint },
};

/** Something that the rider should know, with at most one thing to do about it. */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isFloating = false,
  style,
}) {
  const surfaceBehind = useSurface();
  const surface = isFloating ? SURFACES.light : surfaceBehind;
  const { colorName, tint } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  const backgroundColor = surface.isInk ? surface.fill : tint;

  return (
    <SurfaceContext value={surface}>
      <View
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.notice, { backgroundColor }, isFloating && shadows.floating, style]}
      >
        <View style={styles.statement}>
          <Icon color={surface[colorName]} size={sizes.icon} />
          <View style={styles.texts}>
            {Boolean(title) && <AppText variant="strong">{title}</AppText>}
            {Boolean(message) && <AppText variant="caption">{message}</AppText>}
          </View>
        </View>
        {Boolean(actionLabel) && (
          <PillButton kind="ink" isCompact label={actionLabel} onPress={onAction} />
        )}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  // The button stays beside the text while that keeps its basis, and drops under it otherwise.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  statement: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
