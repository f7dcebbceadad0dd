import { bboxCentre, bboxContains } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CycleMap } from '../../components/map/CycleMap.js';
import { MapLine } from '../../components/map/MapLine.js';
import { selectUsableRegionIds } from '../../data/regions/regionSelectors.js';
import { colors } from '../../theme/index.js';
import { extentOf } from './sheetIndex.js';

// Regions overlap, so a tap goes to the one whose middle is nearest.
function regionAt(regions, position) {
  const offM = region => distanceM(bboxCentre(region.bbox), position);
  const hits = regions.filter(region => bboxContains(region.bbox, position));
  return hits.sort((one, other) => offM(one) - offM(other))[0];
}

function Boundary({ bbox: [west, south, east, north], isUsable }) {
  const geometry = useMemo(
    () => [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
    [west, south, east, north],
  );
  return (
    <MapLine
      geometry={geometry}
      colour={isUsable ? colors.accent : colors.muted}
      width={isUsable ? 3 : 1}
      hasCasing={false}
    />
  );
}

/** Every region's boundary, for the map beside the list on a tablet. A tap opens that region. */
export function CatalogueMap({ regions, onOpen }) {
  const usableIds = useSelector(selectUsableRegionIds);

  function handlePress(position) {
    const region = regionAt(regions, position);
    if (region) onOpen(region.id);
  }

  return (
    <CycleMap initialView={{ bbox: extentOf(regions) }} onPress={handlePress}>
      {regions.map(({ id, bbox }) => (
        <Boundary key={id} bbox={bbox} isUsable={usableIds.includes(id)} />
      ))}
    </CycleMap>
  );
}
