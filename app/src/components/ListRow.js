import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { useSurface } from './Surface.js';
import { Touchable } from './Touchable.js';

/** A plain row. With `onPress` it is a button, and ends in a chevron unless it has `trailing`. */
export function ListRow({ icon: Icon, title, subtitle, value, trailing, style, ...frameProps }) {
  const surface = useSurface();
  const Frame = frameProps.onPress ? Touchable : View;
  const hasChevron = Boolean(frameProps.onPress) && trailing === undefined;

  return (
    <Frame style={[styles.row, style]} {...frameProps}>
      {Icon && <Icon color={surface.text} size={sizes.icon} />}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && <AppText tone="muted">{value}</AppText>}
      {trailing}
      {hasChevron && <ChevronRight color={surface.muted} size={sizes.smallIcon} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target + spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
