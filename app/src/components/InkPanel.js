import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';
import { SurfaceContext, SURFACES } from './Surface.js';

export function InkPanel({ style, ...viewProps }) {
  return (
    <SurfaceContext value={SURFACES.ink}>
      <View style={[styles.panel, style]} {...viewProps} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: colors.ink,
  },
});
