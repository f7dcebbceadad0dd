import { useMapView } from './mapContext.js';
import { MapLabel } from './MapLabel.js';
import { MapPin } from './MapPin.js';
import { spaceOutLabels } from './spaceOutLabels.js';

/** Names as many of the `{name, lon, lat, importance}` places as have room. */
export function PlaceLabels({ places }) {
  const labels = spaceOutLabels(places, useMapView());

  return labels.map(({ name, position, size }) => (
    <MapPin key={position.join()} position={position} label={name} size={size} level="overview">
      <MapLabel isBold text={name} />
    </MapPin>
  ));
}
