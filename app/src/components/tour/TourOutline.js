import { useOutline } from '../../data/tours/useOutline.js';
import { MapLine } from '../map/MapLine.js';

/** A stored tour's simplified line on the map. It takes the props of a MapLine. */
export function TourOutline({ tourId, ...lineProps }) {
  const outline = useOutline(tourId);
  return (
    outline && <MapLine testID="tour-outline" level="background" {...outline} {...lineProps} />
  );
}
