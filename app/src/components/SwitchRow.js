import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/index.js';
import { ListRow } from './ListRow.js';

/** The whole row is the switch: the control alone is too small for a gloved thumb. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.switchedOn]}>
          <View style={styles.knob} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.resting,
  },
  switchedOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
