import Flatbush from 'flatbush';
import { findRuns } from '../lines/findRuns.js';
import { joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { direction, directionAt, distance, resample } from '../lines/measure.js';
import { isGoodToRide } from './rankWay.js';

const STEP_DP = 2;

// About 25 m to the side, and up to half a step along.
const REACH_DP = 2.3;
const MIN_PARALLEL = Math.cos((30 * Math.PI) / 180);

// A row of dots carries on across a side street, and is not begun for less than about 150 m.
const ROW = { maxGap: 3, minLength: 6 };

const isPath = ({ way }) =>
  ['cycleway', 'path', 'track', 'footway'].includes(way.kind) &&
  isGoodToRide(way) &&
  (way.surface === 'paved' || way.kind === 'cycleway' || Boolean(way.network));

/** Posts at even steps along roads, on which a path can be noted on the left or the right. */
function postRoads(roadEdges) {
  const roads = joinIntoStrokes(roadEdges).map(stroke => {
    const points = resample(stroke.points, STEP_DP);
    return points.map((point, at) => ({ point, heading: directionAt(points, at), sides: [] }));
  });
  const posts = roads.flat();
  const index = new Flatbush(posts.length);
  for (const { point } of posts) index.add(...point);
  index.finish();

  function postBeside([x, y], heading) {
    const found = index.search(x - REACH_DP, y - REACH_DP, x + REACH_DP, y + REACH_DP);
    let best = { post: null, away: REACH_DP };
    for (const post of found.map(id => posts[id])) {
      const away = distance(post.point, [x, y]);
      const isParallel = Math.abs(Math.cos(post.heading - heading)) >= MIN_PARALLEL;
      if (isParallel && away < best.away) best = { post, away };
    }
    return best.post;
  }

  /** Steps along an edge, each with the nearest post of a road that runs the same way, or null. */
  function walk(edge) {
    const points = resample(edge.points, STEP_DP);
    return points.map((point, at) => {
      const heading = directionAt(points, at);
      return { point, heading, post: postBeside(point, heading) };
    });
  }

  return { roads, walk };
}

function notePath(post, towardsPath) {
  post.sides.push(Math.sin(towardsPath - post.heading) > 0 ? 'left' : 'right');
}

function rowsAlong(posts) {
  return ['left', 'right'].flatMap(side => {
    const hasPath = posts.map(post => post.sides.includes(side));
    const toRow = run => ({ side, points: posts.slice(...run).map(post => post.point) });
    return findRuns(hasPath, ROW).map(toRow);
  });
}

/** The parts of a path that leave the road, each reaching back to it. */
function freeStretches(steps) {
  const isFree = steps.map(step => !step.post);
  return findRuns(isFree, { minLength: 2 }).map(([start, end]) =>
    steps.slice(Math.max(0, start - 1), end + 1).map(step => step.point),
  );
}

/**
 * Finds the cycle paths along `roadEdges`, whether tagged on the road or mapped among `edges` as
 * ways of their own, which at this scale would vanish under it. Gives the `rows` of dots to draw,
 * each `{side, points}` on the road's line, and a Map of the `remainders` of the paths they replace.
 */
export function findRoadsidePaths(roadEdges, edges) {
  const remainders = new Map();
  if (roadEdges.length === 0) return { rows: [], remainders };
  const { roads, walk } = postRoads(roadEdges);

  for (const edge of roadEdges.filter(({ way }) => way.cyclewayLeft || way.cyclewayRight)) {
    for (const { post, heading } of walk(edge).filter(step => step.post)) {
      if (edge.way.cyclewayLeft) notePath(post, heading + Math.PI / 2);
      if (edge.way.cyclewayRight) notePath(post, heading - Math.PI / 2);
    }
  }

  for (const edge of edges.filter(isPath)) {
    const steps = walk(edge);
    const beside = steps.filter(step => step.post);
    for (const { post, point } of beside) notePath(post, direction(post.point, point));
    if (beside.length > 0) remainders.set(edge, freeStretches(steps));
  }

  return { rows: roads.flatMap(rowsAlong), remainders };
}
