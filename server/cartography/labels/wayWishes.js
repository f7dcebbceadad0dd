import { joinAlike, joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { directionAt, middleOf, resample } from '../lines/measure.js';
import { findClimbs } from '../network/climbs.js';
import { wishesAlong } from './lineWishes.js';
import { fromTheMiddle, optionAt, optionsAround } from './options.js';
import { SIGN_DP } from './signSizes.js';

const NUMBERED_KINDS = new Set(['motorway', 'trunk', 'primary']);

function chevronWish({ isSteep, points }, spacing) {
  function optionOn(index, order) {
    const angle = Math.round((-directionAt(points, index) * 180) / Math.PI);
    const mark = { kind: isSteep ? 'steep' : 'climb', angle };
    return optionAt(points[index], [SIGN_DP.chevron, SIGN_DP.chevron], mark, order);
  }
  return {
    anchor: middleOf(points),
    listOptions: () => fromTheMiddle(points, 2).map(optionOn),
    spacing: { climb: spacing },
    isOnWay: true,
  };
}

/** Chevrons for the climbs along edges, the steep ones first, `spacing` apart at least. */
export function climbWishes(edges, terrain, spacing) {
  return joinIntoStrokes(edges)
    .flatMap(stroke => findClimbs(stroke, terrain))
    .sort((one, other) => other.isSteep - one.isSteep)
    .map(climb => chevronWish(climb, spacing));
}

function signWish(kind, { points }) {
  const anchor = middleOf(resample(points, 1));
  const size = [SIGN_DP.service, SIGN_DP.service];
  return {
    anchor,
    listOptions: () => [
      optionAt(anchor, size, { kind }),
      ...optionsAround(anchor, size, { kind }, [0]),
    ],
    spacing: { [kind]: 50 },
    isOnWay: true,
  };
}

export function ferryWishes(ferries) {
  return joinIntoStrokes(ferries).map(stroke => signWish('ferry', stroke));
}

/** Signs for the steps that would take a rider by surprise: where a way seems to go on. */
export function stepsWishes(edges, networkEdges) {
  const network = new Set(networkEdges);
  const networkWaysAt = junction => junction.edges.filter(edge => network.has(edge)).length;
  const isInTheWay = ({ way, ends }) => way.network || Math.min(...ends.map(networkWaysAt)) === 1;
  return edges
    .filter(edge => edge.way.kind === 'steps' && isInTheWay(edge))
    .map(edge => signWish('steps', edge));
}

export function roadNumberWishes(edges) {
  const numbered = edges.filter(
    ({ way }) => way.ref && NUMBERED_KINDS.has(way.kind) && !way.isLink,
  );
  const roads = joinAlike(numbered, ({ way }) => ({ text: way.ref.split(';')[0] }));
  return roads.flatMap(({ text, points }) =>
    wishesAlong(points, {
      mark: { kind: 'road', text },
      smoothing: 1,
      offsets: [9, -9],
      spacing: { [`road ${text}`]: 420 },
      maxInk: 3,
    }),
  );
}
