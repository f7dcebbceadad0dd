import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { useEffect, useRef } from 'react';
import { CycleMap } from '../../components/map/CycleMap.js';
import { TourOutline } from '../../components/tour/TourOutline.js';
import { colors } from '../../theme/index.js';

const MAX_DRAWN_TOURS = 20;

/** The map beside the list on a tablet. It frames the tours at the top of the list. */
export function ToursMap({ tours, onOpen }) {
  const camera = useRef(null);
  const drawn = tours.slice(0, MAX_DRAWN_TOURS);
  const [west, south, east, north] = bboxOf(
    drawn.flatMap(({ bbox }) => [bbox.slice(0, 2), bbox.slice(2)]),
  );

  useEffect(() => {
    if (west <= east) camera.current.show({ bbox: [west, south, east, north] });
  }, [west, south, east, north]);

  return (
    <CycleMap ref={camera}>
      {drawn.map(({ id }) => (
        <TourOutline
          key={id}
          tourId={id}
          colour={colors.accent}
          width={3}
          onPress={() => onOpen(id)}
        />
      ))}
    </CycleMap>
  );
}
