import Flatbush from 'flatbush';
import { METRES_PER_DEGREE, metresPerDegreeLon, nearestOnStep } from '../geo/distance.js';
import { MAX_ACCURACY_M } from '../limits.js';
import { segmentsOf } from '../track/segments.js';
import { simplifyLine } from '../track/simplify.js';

// No worse than a usable GPS fix, and coarse enough that a recorded coffee break becomes one step.
const TOLERANCE_M = MAX_ACCURACY_M;

// The index orders steps by their boxes, in degrees, so the nearest is among the first few.
const NEAREST_CANDIDATES = 24;

// Most searches find little or nothing, and small nodes rule the rest out sooner.
const BOXES_PER_NODE = 4;

/** The simplified line as `{from, to, fromM, toM}`, with the distances of the full line. */
function stepsOf({ track, distancesM }) {
  const steps = [];
  segmentsOf(track).forEach((points, segmentIndex) => {
    let fromIndex = track.segmentStarts[segmentIndex];
    for (const to of simplifyLine(points, TOLERANCE_M).slice(1)) {
      const toIndex = track.geometry.indexOf(to, fromIndex + 1);
      const from = track.geometry[fromIndex];
      steps.push({ from, to, fromM: distancesM[fromIndex], toM: distancesM[toIndex] });
      fromIndex = toIndex;
    }
  });
  return steps;
}

/**
 * Finds where a course passes a position. A pass is `{alongM, offM}`: the distance along the course
 * at which it comes closest, and how far off it is there.
 */
export function indexCourse(course) {
  const steps = stepsOf(course);
  const boxes = new Flatbush(steps.length, BOXES_PER_NODE);
  for (const { from, to } of steps) {
    boxes.add(
      Math.min(from[0], to[0]),
      Math.min(from[1], to[1]),
      Math.max(from[0], to[0]),
      Math.max(from[1], to[1]),
    );
  }
  boxes.finish();

  function approach(position, stepIndex) {
    const step = steps[stepIndex];
    const { share, offM } = nearestOnStep(position, step.from, step.to);
    return { step, share, offM };
  }

  const toPass = ({ step, share, offM }) => ({
    alongM: step.fromM + share * (step.toM - step.fromM),
    offM,
  });

  // At a corner the next step either comes closer still or shares the same nearest point.
  function isTurningPoint({ step, share }, index, approaches) {
    if (share === 1) return approaches[index + 1]?.step.from !== step.to;
    const before = approaches[index - 1];
    return share > 0 || before?.step.to !== step.from || before.share === 1;
  }

  return {
    /** Every pass within `reachM`, in riding order. A loop or a way back passes more than once. */
    passesNear(position, reachM) {
      const lon = position[0];
      const lat = position[1];
      const reachLon = reachM / metresPerDegreeLon(lat);
      const reachLat = reachM / METRES_PER_DEGREE;
      const nearby = boxes.search(lon - reachLon, lat - reachLat, lon + reachLon, lat + reachLat);
      if (nearby.length === 0) return nearby;
      return nearby
        .sort((one, other) => one - other)
        .map(stepIndex => approach(position, stepIndex))
        .filter((near, index, all) => near.offM <= reachM && isTurningPoint(near, index, all))
        .map(toPass);
    },

    touches: bbox => boxes.search(...bbox).length > 0,

    nearestPass(position) {
      const approaches = boxes
        .neighbors(position[0], position[1], NEAREST_CANDIDATES)
        .map(stepIndex => approach(position, stepIndex));
      return toPass(approaches.reduce((best, near) => (near.offM < best.offM ? near : best)));
    },
  };
}
