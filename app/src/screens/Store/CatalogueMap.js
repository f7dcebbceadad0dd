import { bboxCentre, bboxContains } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import { useSelector } from 'react-redux';
import { CycleMap } from '../../components/map/CycleMap.js';
import { PlaceLabels } from '../../components/map/PlaceLabels.js';
import { RegionOutline } from '../../components/map/RegionOutline.js';
import { selectUsableRegionIds } from '../../data/regions/regionSelectors.js';
import { colors } from '../../theme/index.js';
import { extentOf } from './sheetIndex.js';

// Regions overlap, so a tap goes to the one whose middle is nearest.
function regionAt(regions, position) {
  const offM = region => distanceM(bboxCentre(region.bbox), position);
  const hits = regions.filter(region => bboxContains(region.bbox, position));
  return hits.sort((one, other) => offM(one) - offM(other))[0];
}

// Where names crowd each other, those of the free regions win.
function toPlace({ name, bbox, freeOffer }) {
  const [lon, lat] = bboxCentre(bbox);
  return { name, lon, lat, importance: Number(freeOffer) };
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
        <RegionOutline
          key={id}
          bbox={bbox}
          colour={colors.accent}
          width={usableIds.includes(id) ? 4 : 1}
        />
      ))}
      <PlaceLabels places={regions.map(toPlace)} />
    </CycleMap>
  );
}
