import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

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
