import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/index.js';
import { SurfaceContext, SURFACES } from './Surface.js';
import { Touchable } from './Touchable.js';

/** A white card. With `onPress` the whole of it is a button. */
export function Card({ style, ...props }) {
  const Frame = props.onPress ? Touchable : View;

  return (
    <SurfaceContext value={SURFACES.light}>
      <Frame style={[styles.card, style]} {...props} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
