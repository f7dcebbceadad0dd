import { toCoordinate } from './coordinates.js';
import { LEVELS } from './levels.js';
import { useMaps, useStackKey } from './mapContext.js';

export function MapCircle({ centre, radiusM, fillColour, strokeColour = fillColour }) {
  const { Circle } = useMaps();
  const stackKey = useStackKey();

  return (
    <Circle
      key={stackKey}
      center={toCoordinate(centre)}
      radius={radiusM}
      fillColor={fillColour}
      strokeColor={strokeColour}
      strokeWidth={1}
      zIndex={LEVELS.background}
    />
  );
}
