import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { PillButton } from './PillButton.js';
import { useSurface } from './Surface.js';

/** Fills a view that has nothing to show, and says what to do next. */
export function EmptyState({ icon: Icon, title, message, actionLabel, onAction, children }) {
  const surface = useSurface();
  const backgroundColor = surface.isInk ? surface.fill : colors.accentTint;

  return (
    <View style={styles.state}>
      {Icon && (
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon color={surface.accent} size={28} />
        </View>
      )}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {Boolean(actionLabel) && (
        <PillButton label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  badge: { padding: spacing.lg, borderRadius: radii.pill },
  text: { maxWidth: 400, textAlign: 'center' },
  action: { minWidth: 200, marginTop: spacing.xs },
});
