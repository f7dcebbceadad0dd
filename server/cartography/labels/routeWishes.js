import { flatGroup } from 'd3-array';
import { joinIntoStrokes } from '../lines/joinIntoStrokes.js';
import { lengthOf, resample } from '../lines/measure.js';
import { boxAround } from '../mercator.js';
import { LETTERING, measureText } from './lettering.js';
import { wishesAlong } from './lineWishes.js';
import { fromTheMiddle, optionAt, optionsAround } from './options.js';
import { routeTitle, shieldText } from './routeSigns.js';
import { SIGN_DP } from './signSizes.js';

const SHIELD_SPACING_DP = { national: 330, regional: 330, local: 380 };
const NETWORKS = Object.keys(SHIELD_SPACING_DP);
const SHIELD_STEP_DP = 30;
const MIN_COURSE_DP = 2 * SHIELD_STEP_DP;

/** The lines that routes follow, each `{network, text, points}`, the highest and longest first. */
function coursesOf(edges, textOf) {
  const uses = edges.flatMap(edge => edge.way.routes.map(route => ({ edge, route })));
  return flatGroup(uses, use => use.route)
    .filter(([route]) => textOf(route))
    .flatMap(([route, group]) =>
      joinIntoStrokes(group.map(use => use.edge)).map(({ points }) => ({
        network: route.network,
        text: textOf(route),
        points,
        length: lengthOf(points),
      })),
    )
    .filter(course => course.length >= MIN_COURSE_DP)
    .sort(
      (one, other) =>
        NETWORKS.indexOf(one.network) - NETWORKS.indexOf(other.network) ||
        other.length - one.length,
    );
}

// A shield is drawn as a thick stroke with round ends, so its points are those of the stroke.
function shieldOption([x, y], { network, text }) {
  const reach = Math.max(1, measureText(text, LETTERING.shield)[0] / 2 - 2.5);
  const points = [-reach, reach].map(offset => [x + offset, y]);
  const size = [2 * reach + SIGN_DP.shieldHeight, SIGN_DP.shieldHeight];
  return { marks: [{ kind: network, text, points }], boxes: [boxAround([x, y], size)], cost: 0 };
}

export function shieldWishes(edges) {
  return coursesOf(edges, shieldText).flatMap(course => {
    const spots = resample(course.points, SHIELD_STEP_DP).slice(1, -1);
    return fromTheMiddle(spots).map(index => ({
      anchor: spots[index],
      listOptions: () => [shieldOption(spots[index], course)],
      spacing: { shield: 70, [`shield ${course.text}`]: SHIELD_SPACING_DP[course.network] },
      isOnWay: true,
    }));
  });
}

/** The names of routes. For a local one, a shield is enough. */
export function routeNameWishes(edges) {
  const titleOf = route =>
    route.network === 'local' && shieldText(route) ? null : routeTitle(route);
  return coursesOf(edges, titleOf).flatMap(({ text, points }) =>
    wishesAlong(points, {
      mark: { kind: 'route', text },
      smoothing: 3,
      offsets: [13, -13],
      spacing: { route: 120, [`route ${text}`]: 480 },
      maxInk: 16,
    }),
  );
}

export function junctionWish({ ref, point }) {
  const mark = { kind: 'junction', text: ref };
  const size = [SIGN_DP.junction, SIGN_DP.junction];
  return {
    anchor: point,
    listOptions: () => [optionAt(point, size, mark), ...optionsAround(point, size, mark, [0])],
    // A large crossing has the same number on each of its corners.
    spacing: { [`junction ${ref}`]: 45 },
    isOnWay: true,
  };
}
