import { StyleSheet, View } from 'react-native';
import { toCoordinate, toPosition } from './coordinates.js';
import { LEVELS } from './levels.js';
import { useMaps, useMapTaps } from './mapContext.js';

const DEFAULT_SIZE = { width: 32, height: 32 };
const ANCHOR_HEIGHT_SHARES = { top: 0, centre: 0.5, bottom: 1 };

/**
 * A view that stands at a position. Android draws it into a bitmap once, so `redrawKey` must change
 * whenever its look does. A tap on a pin without `onPress` bubbles up to the map.
 */
export function MapPin({
  position,
  label,
  size = DEFAULT_SIZE,
  anchor = 'centre',
  level = 'line',
  redrawKey,
  onPress,
  onDragEnd,
  testID,
  children,
}) {
  const { Marker, drawsPinsAsBitmaps } = useMaps();
  const taps = useMapTaps();
  const heightShare = ANCHOR_HEIGHT_SHARES[anchor];

  function handlePress() {
    taps.notePinTap(position);
    onPress();
  }

  const handleDragEnd = ({ nativeEvent }) => onDragEnd(toPosition(nativeEvent.coordinate));

  // Google Maps reads `anchor`. Apple Maps reads `centerOffset`, and the label of the inner view.
  return (
    <Marker
      key={drawsPinsAsBitmaps ? redrawKey : undefined}
      testID={testID}
      accessibilityLabel={label}
      coordinate={toCoordinate(position)}
      anchor={{ x: 0.5, y: heightShare }}
      centerOffset={{ x: 0, y: (0.5 - heightShare) * size.height }}
      zIndex={LEVELS[level]}
      stopPropagation={Boolean(onPress)}
      onPress={onPress && handlePress}
      draggable={Boolean(onDragEnd)}
      onDragEnd={onDragEnd && handleDragEnd}
    >
      <View
        {...(!drawsPinsAsBitmaps && { accessible: true, 'aria-label': label })}
        collapsable={false}
        style={[styles.content, size]}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
