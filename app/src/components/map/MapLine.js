import { memo, useEffect, useEffectEvent, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { colors } from '../../theme/index.js';
import { toCoordinate } from './coordinates.js';
import { LEVELS } from './levels.js';
import { useMaps, useMapTaps, useStackKey } from './mapContext.js';

const ONE_SEGMENT = [0];
const CASING_DP = 1.5;
const DASH_AND_GAP_DP = [10, 7];

const Segment = memo(function Segment({ positions, colour, width, isDashed, hasCasing, ...rest }) {
  const { Polyline, measuresDashesInPixels } = useMaps();
  const coordinates = useMemo(() => positions.map(toCoordinate), [positions]);

  const dashScale = measuresDashesInPixels ? PixelRatio.get() : 1;
  // With the default round cap, Android draws dots in place of dashes.
  const dashes = { lineCap: 'butt', lineDashPattern: DASH_AND_GAP_DP.map(dp => dp * dashScale) };

  return (
    <>
      {hasCasing && (
        <Polyline
          coordinates={coordinates}
          strokeColor={colors.white}
          strokeWidth={width + 2 * CASING_DP}
          zIndex={rest.zIndex - 1}
        />
      )}
      <Polyline
        coordinates={coordinates}
        strokeColor={colour}
        strokeWidth={width}
        {...(isDashed && dashes)}
        {...rest}
      />
    </>
  );
});

/** A line on the map. Nothing is drawn between its segments. */
export function MapLine({
  geometry,
  segmentStarts = ONE_SEGMENT,
  colour,
  width = 5,
  isDashed = false,
  hasCasing = true,
  level = 'line',
  onPress,
  testID,
}) {
  const taps = useMapTaps();
  const stackKey = useStackKey();
  const segments = useMemo(
    () =>
      segmentStarts
        .map((start, index) => geometry.slice(start, segmentStarts[index + 1]))
        .filter(segment => segment.length > 1),
    [geometry, segmentStarts],
  );

  const isPressable = Boolean(onPress);
  const press = useEffectEvent(position => onPress(position));
  useEffect(() => {
    if (isPressable) return taps.addLine({ segments, onPress: position => press(position) });
  }, [taps, segments, isPressable]);

  // Android keeps a dash pattern after the prop is gone, so a change of it mounts a new line.
  return segments.map((positions, index) => (
    <Segment
      key={`${stackKey} ${isDashed} ${hasCasing} ${index}`}
      positions={positions}
      colour={colour}
      width={width}
      isDashed={isDashed}
      hasCasing={hasCasing}
      zIndex={LEVELS[level]}
      testID={testID}
    />
  ));
}
