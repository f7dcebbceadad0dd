import { segmentsOf } from './segments.js';
import { createTrackMeter } from './trackMeter.js';

/** A track's `{lengthKm, ascentM, descentM}`. Without heights, ascent and descent are null. */
export function measureTrack(track) {
  const meter = createTrackMeter();
  for (const segment of segmentsOf(track)) {
    meter.startSegment();
    for (const point of segment) meter.add(point);
  }
  return meter.figures();
}
