import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanelOverlap } from '../../components/MapWithPanel.js';
import { MAP_FOOT_DP } from '../../components/map/MapFoot.js';
import { useScreenInsets } from '../../components/useScreenInsets.js';
import { sizes, spacing } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

const MAX_BAR_WIDTH = 420;
// Three buttons with the actions under them. On a lower map the actions move aside.
const STACKED_HEIGHT = 3 * (sizes.target + spacing.sm) + sizes.button + spacing.xl;

/** What the controls cover of the map, as its `padding`. */
export function useControlsPadding({ hasChipAndActions = false } = {}) {
  const insets = useScreenInsets();
  const top = insets.top + spacing.md + sizes.target;
  if (!hasChipAndActions) return { top };
  return { top: top + spacing.sm + sizes.target, bottom: MAP_FOOT_DP + sizes.button };
}

/** Lays out what floats over a map: a bar with notices under it, buttons down the right, actions. */
export function MapControls({ bar, notices, buttons, actions }) {
  const [isCramped, setIsCramped] = useState(false);
  const insets = useScreenInsets();
  const bottom = usePanelOverlap() + MAP_FOOT_DP;
  const statusBarFrame = {
    top: -insets.top,
    height: insets.top,
    left: -insets.left,
    right: -insets.right,
  };

  return (
    <View
      style={[styles.frame, { ...insets, bottom }]}
      onLayout={({ nativeEvent }) => setIsCramped(nativeEvent.layout.height < STACKED_HEIGHT)}
    >
      <View style={[styles.statusBarBacking, statusBarFrame]} />
      <View style={styles.columns}>
        <View style={styles.wideColumn}>
          {bar && <View style={styles.row}>{bar}</View>}
          {notices}
        </View>
        <View style={styles.column}>{buttons}</View>
      </View>
      <View style={[styles.row, styles.actions, isCramped && styles.besideButtons]}>{actions}</View>
    </View>
  );
}

const loose = { gap: spacing.sm, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  frame: { ...loose, position: 'absolute', padding: spacing.md, paddingBottom: spacing.sm },
  statusBarBacking: { position: 'absolute', backgroundColor: mapColors.statusBarBacking },
  columns: { ...loose, flex: 1, zIndex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  wideColumn: { ...loose, flex: 1, maxWidth: MAX_BAR_WIDTH },
  column: loose,
  row: { ...loose, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  besideButtons: { marginRight: sizes.target + spacing.sm },
});
