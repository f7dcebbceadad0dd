import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStartView } from '../../data/map/useStartView.js';
import { mapColors } from '../../theme/mapColors.js';
import { usePanelOverlap } from '../MapWithPanel.js';
import { toPosition } from './coordinates.js';
import { createTapRouter } from './createTapRouter.js';
import { MapTapsContext, MapViewContext, useMaps } from './mapContext.js';
import { MAP_FOOT_DP, MapFoot } from './MapFoot.js';
import { Overview } from './Overview.js';
import { TileLayers } from './TileLayers.js';
import { useCamera } from './useCamera.js';

/**
 * The map, with its tiles, scale bar and attribution. Its children are lines, pins and circles.
 * `overlay` is ordinary views that lie over it and may use its hooks. A fitted box keeps clear of
 * `padding`, which is what the screen's own controls cover.
 */
export function CycleMap({
  ref,
  initialView,
  padding,
  isTurnable = false,
  onPress,
  onLongPress,
  onPan,
  onViewChange,
  overlay,
  children,
}) {
  const { t } = useTranslation();
  const { MapView, viewProps } = useMaps();
  const startView = useStartView();
  const hiddenFootDp = usePanelOverlap();
  const [frame, setFrame] = useState(useWindowDimensions());
  const [taps] = useState(createTapRouter);
  const { camera, view, nativeMapProps } = useCamera({
    initialView: initialView ?? startView,
    size: { width: frame.width, height: frame.height - hiddenFootDp },
    padding: { bottom: MAP_FOOT_DP, ...padding },
    onPan,
    onViewChange,
  });
  useImperativeHandle(ref, () => camera, [camera]);

  // Apple's map may ignore the camera's heading unless the rotate gesture is on too.
  const canTurn = isTurnable || view.heading !== 0;

  function handleLayout({ nativeEvent: { layout } }) {
    const isOnScreen = layout.width > 0 && layout.height > 0;
    if (isOnScreen) setFrame(layout);
  }

  function handlePress({ nativeEvent }) {
    const position = toPosition(nativeEvent.coordinate);
    taps.route(position, view.metresPerDp, onPress);
    if (nativeEvent.action === 'marker-press') taps.notePinTap(position);
  }

  const handleLongPress = ({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.coordinate));

  return (
    <MapViewContext value={view}>
      <MapTapsContext value={taps}>
        <View style={styles.frame} onLayout={handleLayout}>
          <MapView
            {...viewProps}
            {...nativeMapProps}
            testID="map"
            accessibilityLabel={t('map.label')}
            style={StyleSheet.absoluteFill}
            mapPadding={{ top: 0, right: 0, bottom: hiddenFootDp, left: 0 }}
            userInterfaceStyle="light"
            rotateEnabled={canTurn}
            pitchEnabled={false}
            showsCompass={false}
            onPress={handlePress}
            onLongPress={handleLongPress}
          >
            <TileLayers>
              <Overview />
              {children}
            </TileLayers>
          </MapView>
          <MapFoot bottom={hiddenFootDp} />
          {overlay}
        </View>
      </MapTapsContext>
    </MapViewContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.paper },
});
