import { distanceM } from '@radblatt/shared/geo/distance.js';
import { createTrackMeter } from '@radblatt/shared/track/trackMeter.js';

const MIN_MOVING_SPEED_MS = 1 / 3.6;

// A piece also fits into one SQL statement, at nine of SQLite's 999 parameters a point.
const POINTS_PER_PIECE = 100;

function movingSecondsBetween(from, to) {
  const seconds = (to.time - from.time) / 1000;
  return distanceM(from.position, to.position) > MIN_MOVING_SPEED_MS * seconds ? seconds : 0;
}

/**
 * Collects a ride's points and figures. The points lie in full `pieces`, which never change again,
 * and a growing `tail`, so a new point costs the store, the map and the disk the same all day.
 */
export function createRideLog() {
  const meter = createTrackMeter();
  let pieces = [];
  let tail = [];
  let previous = null;
  let movingS = 0;

  return {
    add(point) {
      if (point.startsSegment) meter.startSegment();
      else movingS += movingSecondsBetween(previous, point);
      meter.add(point.position);
      previous = point;
      tail.push(point);
      if (tail.length === POINTS_PER_PIECE) {
        pieces = [...pieces, tail];
        tail = [];
      }
    },

    /** The ride so far. It is frozen, which spares Redux a walk through its points. */
    ride: () => Object.freeze({ pieces, tail: [...tail], movingS, ...meter.figures() }),
  };
}

/** The ride's points from this ordinal to the end of its piece. */
export function restOfPiece(ride, ordinal) {
  const index = Math.floor(ordinal / POINTS_PER_PIECE);
  return (ride.pieces[index] ?? ride.tail).slice(ordinal % POINTS_PER_PIECE);
}

export function trackOfPoints(points) {
  return {
    geometry: points.map(point => point.position),
    times: points.map(point => point.time),
    segmentStarts: [...points.keys()].filter(index => index === 0 || points[index].startsSegment),
  };
}

/** The ride as a tour's track. A segment of one point, where the rider only stood, is left out. */
export function trackOfRide({ pieces, tail }) {
  const points = [...pieces, tail].flat();
  const isAlone = (point, index) =>
    point.startsSegment && (points[index + 1]?.startsSegment ?? true);
  return trackOfPoints(points.filter((point, index) => !isAlone(point, index)));
}

export function averageSpeedMs({ lengthKm, movingS }) {
  return movingS > 0 ? (lengthKm * 1000) / movingS : 0;
}
