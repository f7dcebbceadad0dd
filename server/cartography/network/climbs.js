import { blur, range } from 'd3-array';
import { findRuns } from '../lines/findRuns.js';
import { lengthOf, resample } from '../lines/measure.js';
import { groundMetresPerDp, positionAt } from '../mercator.js';

const STEP_DP = 3;
const BLUR_STEPS = 2;

const MIN_GRADE = 0.03;
const STEEP_GRADE = 0.07;

// The terrain's heights include trees, so the edge of a wood alone can look like a 15 m climb.
const MIN_RISE_M = 20;
const MIN_STEPS = 8;

// A long climb is marked about once a kilometre, each part by its own grade.
const PART_STEPS = 28;

/** For each of `count` even steps along a stroke, whether it is on a bridge or in a tunnel. */
function findOffGround(edges, count, stepDp) {
  const isOffGround = new Array(count).fill(false);
  let passed = 0;
  for (const { way, length } of edges) {
    if (way.isBridge || way.isTunnel) {
      isOffGround.fill(
        true,
        Math.round(passed / stepDp),
        Math.round((passed + length) / stepDp) + 1,
      );
    }
    passed += length;
  }
  return isOffGround;
}

/** A bridge or tunnel neither climbs nor falls with the ground: its rises are left out. */
function heightsAlong(points, isOffGround, terrain) {
  const ground = points.map(point => terrain.heightAt(...positionAt(point)));
  const heights = [0];
  for (let at = 1; at < points.length; at++) {
    const isKnown = ground[at] !== null && ground[at - 1] !== null && !isOffGround[at];
    heights.push(heights[at - 1] + (isKnown ? ground[at] - ground[at - 1] : 0));
  }
  return blur(heights, BLUR_STEPS);
}

function splitIntoParts([start, end]) {
  const count = Math.max(1, Math.round((end - start) / PART_STEPS));
  const boundary = part => Math.round(start + ((end - start) * part) / count);
  return range(count).map(part => [boundary(part), boundary(part + 1)]);
}

/** The sustained slopes along a stroke, each `{isSteep, points}` with its points leading uphill. */
export function findClimbs(stroke, terrain) {
  const points = resample(stroke.points, STEP_DP);
  if (points.length <= MIN_STEPS) return [];

  const stepDp = lengthOf(stroke.points) / (points.length - 1);
  const stepM = stepDp * groundMetresPerDp(points[0]);
  const isOffGround = findOffGround(stroke.edges, points.length, stepDp);
  const heights = heightsAlong(points, isOffGround, terrain);

  return [1, -1].flatMap(uphill => {
    const riseM = ([start, end]) => uphill * (heights[end] - heights[start]);
    const grade = ([start, end]) => riseM([start, end]) / ((end - start) * stepM);
    const isClimbing = range(points.length - 1).map(
      at => grade([at, at + 1]) >= MIN_GRADE && !isOffGround[at] && !isOffGround[at + 1],
    );
    return findRuns(isClimbing, { minLength: MIN_STEPS })
      .filter(run => riseM(run) >= MIN_RISE_M)
      .flatMap(splitIntoParts)
      .map(([start, end]) => {
        const part = points.slice(start, end + 1);
        return {
          isSteep: grade([start, end]) > STEEP_GRADE,
          points: uphill === 1 ? part : part.reverse(),
        };
      });
  });
}
