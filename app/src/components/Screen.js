import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme/index.js';
import { AboveKeyboard } from './AboveKeyboard.js';
import { AppText } from './AppText.js';
import { BackButton } from './BackButton.js';
import { useScreenInsets } from './useScreenInsets.js';

/**
 * A light screen: its title, then the content, then a footer that stays above the keyboard.
 * Scrolling content gets the screen's margins; other content, such as a list, sets its own.
 */
export function Screen({ title, hasBack = false, actions, footer, isScrolling = false, children }) {
  const { top, right, bottom, left } = useScreenInsets();
  const clearance = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <AboveKeyboard style={styles.screen}>
      <View style={[styles.fill, clearance]}>
        {(Boolean(title) || hasBack) && (
          <View style={[styles.column, styles.header]}>
            {hasBack && <BackButton />}
            <AppText
              role="heading"
              variant={hasBack ? 'heading' : 'title'}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </AppText>
            {actions}
          </View>
        )}
        {isScrolling ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.column, styles.content]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
