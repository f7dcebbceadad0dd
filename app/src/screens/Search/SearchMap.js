import { bboxOf, growBbox } from '@radblatt/shared/geo/bbox.js';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef } from 'react';
import { CycleMap } from '../../components/map/CycleMap.js';
import { resultKeyOf } from '../../data/search/rankNames.js';
import { colors } from '../../theme/index.js';
import { useControlsPadding } from '../Map/MapControls.js';
import { DropPin } from '../Map/tours/DropPin.js';

const MAX_PINS = 5;
const SURROUNDINGS_M = 1500;

/** The map beside the results on a tablet. It frames the best of them. */
export function SearchMap({ results, onChoose }) {
  const camera = useRef(null);
  const padding = useControlsPadding();
  const best = useMemo(() => results.slice(0, MAX_PINS), [results]);

  useEffect(() => {
    if (best.length === 0) return;
    const bbox = bboxOf(best.map(({ lon, lat }) => [lon, lat]));
    camera.current.show({ bbox: growBbox(bbox, SURROUNDINGS_M) });
  }, [best]);

  return (
    <CycleMap ref={camera} padding={padding}>
      {best.map(result => (
        <DropPin
          key={resultKeyOf(result)}
          icon={Search}
          colour={colors.ink}
          label={result.name}
          position={[result.lon, result.lat]}
          onPress={() => onChoose(result)}
        />
      ))}
    </CycleMap>
  );
}
