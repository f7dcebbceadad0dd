import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../theme/index.js';
import { LOGO_SIZE, LOGO_STROKES } from '../../theme/logo.js';

const MARK_DP = 44;

export function Logo() {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={MARK_DP} height={MARK_DP} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <G fill="none" stroke={colors.white} strokeLinecap="round" strokeLinejoin="round">
          {LOGO_STROKES.map(({ name, path, width }) => (
            <Path key={name} d={path} strokeWidth={width} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.accent },
});
