import { bboxesOverlap } from '@radblatt/shared/geo/bbox.js';
import { memo } from 'react';
import { useMapRegions } from '../../data/map/useMapRegions.js';
import { useTowns } from '../../data/map/useTowns.js';
import { useMapView } from './mapContext.js';
import { PlaceLabels } from './PlaceLabels.js';
import { RegionOutline } from './RegionOutline.js';
import { useLayers } from './useLayers.js';

// Further out, the cycle map is shrunk to under half its size, and then hidden.
const READABLE_FROM_ZOOM = 12;

function TownLabels({ regions }) {
  return <PlaceLabels places={useTowns(regions)} />;
}

/** The outlines and larger towns of the downloaded regions, for when their map is too small. */
export const Overview = memo(function Overview() {
  const view = useMapView();
  const layers = useLayers();
  const { usable } = useMapRegions();

  const regionsInView = usable.filter(region => bboxesOverlap(region.bbox, view.bbox));
  const doesOpenMapNameTowns = layers.openMap !== null && layers.regions.length === 0;

  if (view.zoom >= READABLE_FROM_ZOOM || regionsInView.length === 0) return null;

  return (
    <>
      {regionsInView.map(region => (
        <RegionOutline key={region.id} bbox={region.bbox} />
      ))}
      {!doesOpenMapNameTowns && <TownLabels regions={regionsInView} />}
    </>
  );
});
