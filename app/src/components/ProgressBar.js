import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/index.js';
import { useSurface } from './Surface.js';

export function ProgressBar({ share, label, style }) {
  const surface = useSurface();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: surface.fill }, style]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: surface.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radii.pill },
});
