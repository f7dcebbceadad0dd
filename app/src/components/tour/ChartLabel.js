import { StyleSheet } from 'react-native';
import { AppText } from '../AppText.js';

export const LABEL_HEIGHT = 18;

/** The chart has a fixed height, so its labels do not grow with the system's text size. */
export function ChartLabel(textProps) {
  return (
    <AppText
      tone="muted"
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.label}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 13, lineHeight: LABEL_HEIGHT, fontVariant: ['tabular-nums'] },
});
