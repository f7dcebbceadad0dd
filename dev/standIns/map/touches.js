import { toCoordinate } from '@radblatt/app/src/components/map/coordinates.js';

export const touchAt = position => ({ nativeEvent: { coordinate: toCoordinate(position) } });

/** A marker's press is a bubbling event: unless the marker stops it, the map gets it too. */
export function pressMarker(markerProps, mapProps) {
  const event = { nativeEvent: { action: 'marker-press', coordinate: markerProps.coordinate } };
  markerProps.onPress?.(event);
  if (!markerProps.stopPropagation) mapProps.onPress(event);
}
