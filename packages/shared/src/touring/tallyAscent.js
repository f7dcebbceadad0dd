import { stepIndexAt } from '../track/alongTrack.js';
import { createTrackMeter } from '../track/trackMeter.js';

const READING_SPACING_M = 200;

/**
 * A function from a distance along the course to the metres climbed up to there, by the rule that
 * gives every tour its ascent. On a course without heights it answers null.
 */
export function tallyAscent({ track, distancesM }) {
  const afterGap = new Set(track.segmentStarts);
  const meter = createTrackMeter();
  const readAtM = [0];
  const climbedM = [0];
  track.geometry.forEach((point, index) => {
    if (afterGap.has(index)) meter.startSegment();
    meter.add(point);
    const isLast = index === track.geometry.length - 1;
    if (isLast || distancesM[index] - readAtM[readAtM.length - 1] >= READING_SPACING_M) {
      readAtM.push(distancesM[index]);
      climbedM.push(meter.figures().ascentM ?? 0);
    }
  });
  if (meter.figures().ascentM === null) return () => null;

  return alongM => {
    if (alongM >= readAtM.at(-1)) return climbedM.at(-1);
    const index = stepIndexAt(readAtM, alongM);
    const share = (alongM - readAtM[index]) / (readAtM[index + 1] - readAtM[index]);
    return climbedM[index] + share * (climbedM[index + 1] - climbedM[index]);
  };
}
