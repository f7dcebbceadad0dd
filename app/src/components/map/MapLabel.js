import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

const CHARACTER_DP = 8.5;
const MARGINS_DP = 20;
const MAX_WIDTH_DP = 320;

/** Room enough for a label in a pin, whose size must be known before it is drawn. */
export const mapLabelSize = text => ({
  width: Math.min(text.length * CHARACTER_DP + MARGINS_DP, MAX_WIDTH_DP),
  height: 20,
});

/** Lettering on the map, on a plate that keeps it readable. Like the map's own, it does not scale. */
export function MapLabel({ text, isBold = false, children, ...viewProps }) {
  return (
    <View accessible style={styles.plate} {...viewProps}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, isBold && styles.bold]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: mapColors.labelPlate,
  },
  text: { flexShrink: 1, fontSize: 13, lineHeight: 18, color: colors.text },
  bold: { fontWeight: '700' },
});
