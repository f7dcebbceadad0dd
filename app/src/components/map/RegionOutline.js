import { memo } from 'react';
import { mapColors } from '../../theme/mapColors.js';
import { MapLine } from './MapLine.js';

export const RegionOutline = memo(function RegionOutline({
  bbox: [west, south, east, north],
  colour = mapColors.regionOutline,
  width = 1.5,
}) {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];

  return (
    <MapLine
      testID="region-outline"
      geometry={[...corners, corners[0]]}
      colour={colour}
      width={width}
      hasCasing={false}
      level="overview"
    />
  );
});
