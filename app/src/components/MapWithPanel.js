import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';
import { SurfaceContext, SURFACES } from './Surface.js';
import { useIsWide } from './useIsWide.js';
import { useScreenInsets } from './useScreenInsets.js';

const PanelOverlapContext = createContext(0);

/** How much of the map's foot is hidden, by the panel's round corners or by the home bar. */
export const usePanelOverlap = () => useContext(PanelOverlapContext);

/**
 * A map with a panel: under it on a phone, beside it on a tablet. `overlay` lies over the visible
 * map. A scrolling panel is as high as its content, up to `panelShare` of the screen; one that
 * holds its own list is exactly that high. The map stays mounted when the layout changes.
 */
export function MapWithPanel({
  map,
  overlay,
  panel,
  footer,
  tone = 'ink',
  panelShare = 0.55,
  isPanelScrolling = true,
}) {
  const insets = useScreenInsets();
  const isWide = useIsWide();
  const surface = SURFACES[tone];
  const isBeside = Boolean(panel) && isWide;
  const isBelow = Boolean(panel) && !isWide;

  const overlap = isBelow ? radii.panel : insets.bottom;
  const overlayEdges = { ...insets, bottom: overlap, left: isBeside ? 0 : insets.left };
  const besideFrame = {
    width: sizes.sideColumn + insets.left,
    marginTop: insets.top,
  };
  const belowFrame = {
    [isPanelScrolling ? 'maxHeight' : 'height']: `${panelShare * 100}%`,
    paddingRight: insets.right,
  };
  const panelStyle = [
    { backgroundColor: surface.background, paddingBottom: insets.bottom, paddingLeft: insets.left },
    isWide ? besideFrame : [styles.below, belowFrame],
  ];

  return (
    <View style={[styles.screen, isWide && styles.sideBySide]}>
      <View style={styles.fill}>
        <PanelOverlapContext value={overlap}>{map}</PanelOverlapContext>
        <View style={[styles.overlay, overlayEdges]}>{overlay}</View>
      </View>
      {Boolean(panel) && (
        <SurfaceContext value={surface}>
          <View style={panelStyle}>
            {isPanelScrolling ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {panel}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{panel}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </SurfaceContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  sideBySide: { flexDirection: 'row-reverse' },
  fill: { flex: 1 },
  overlay: { position: 'absolute', padding: spacing.md, pointerEvents: 'box-none' },
  below: {
    marginTop: -radii.panel,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    ...shadows.floating,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
