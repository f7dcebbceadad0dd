import { MapLine } from '../../../components/map/MapLine.js';
import { useRide } from '../../../data/companion/useRide.js';
import { useFix } from '../../../data/position/usePosition.js';
import { colors } from '../../../theme/index.js';

/** A dashed line, as the crow flies, from the rider to the nearest point of the tour. */
export function WayBackLine() {
  const { guide, progress } = useRide();
  const fix = useFix();
  if (!fix || !progress?.wayBack) return null;

  return (
    <MapLine
      testID="way-back"
      geometry={[fix.position, guide.course.pointAt(progress.wayBack.alongM)]}
      colour={colors.ink}
      width={3}
      isDashed
    />
  );
}
