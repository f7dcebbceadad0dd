import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { useTranslation } from 'react-i18next';
import { useMapView } from '../../components/map/mapContext.js';
import { MapPin } from '../../components/map/MapPin.js';
import { WarningBadge } from './WarningBadge.js';

// Further out, the badges of a long tour would bury its line.
const MIN_ZOOM = 11;

export function WarningPins({ warnings }) {
  const { t } = useTranslation();
  const { bbox, zoom } = useMapView();

  if (zoom < MIN_ZOOM) return null;

  return warnings
    .filter(({ position }) => bboxContains(bbox, position))
    .map(({ kind, startKm, position }) => (
      <MapPin key={`${kind} ${startKm}`} position={position} label={t(`planner.warnings.${kind}`)}>
        <WarningBadge kind={kind} />
      </MapPin>
    ));
}
