import { bboxContains, bboxesOverlap, bboxOf } from '../geo/bbox.js';

const SAMPLE_SPACING_M = 200;

/** The course in short pieces, `{fromM, toM, position}`, for which `isMapped` says no. */
export function unmappedPieces(course, isMapped) {
  const stepCount = Math.ceil(course.lengthM / SAMPLE_SPACING_M);
  const atStep = step => course.lengthM * Math.min(1, Math.max(0, step / stepCount));
  const pieces = [];
  for (let step = 0; step <= stepCount; step++) {
    const position = course.pointAt(atStep(step));
    if (!isMapped(position)) {
      pieces.push({ fromM: atStep(step - 0.5), toM: atStep(step + 0.5), position });
    }
  }
  return pieces;
}

/** Pieces that touch, joined into stretches `{fromM, toM}`. */
export function joinPieces(pieces) {
  const stretches = [];
  for (const { fromM, toM } of pieces) {
    const last = stretches.at(-1);
    if (last?.toM === fromM) last.toM = toM;
    else stretches.push({ fromM, toM });
  }
  return stretches;
}

export const totalLengthM = stretches =>
  stretches.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0);

/** Each distinct set of regions of which one is needed. Positions in no region need none. */
function choicesFor(positions, regions) {
  const bbox = bboxOf(positions);
  const nearby = regions.filter(region => bboxesOverlap(region.drawnBbox, bbox));
  const choicesByKey = new Map();
  for (const position of positions) {
    const options = nearby.filter(region => bboxContains(region.drawnBbox, position));
    const key = options.map(({ id }) => id).join();
    if (options.length > 0) choicesByKey.set(key, { key, options });
  }
  return [...choicesByKey.values()];
}

/**
 * The fewest regions that hold all of the positions that any region holds, in riding order. Among
 * equally few, those with the lowest sum of `burdenOf(region)`.
 */
export function fewestRegions(positions, regions, burdenOf) {
  const burdenOfAll = cover => cover.reduce((sum, region) => sum + burdenOf(region), 0);
  const better = (one, other) =>
    (other.length - one.length || burdenOfAll(other) - burdenOfAll(one)) < 0 ? other : one;

  // Along a line, many ways to cover its beginning leave the same rest, so each rest is solved once.
  const solved = new Map();
  function cover(choices) {
    if (choices.length === 0) return [];
    const key = choices.map(choice => choice.key).join('|');
    if (!solved.has(key)) {
      const covers = choices[0].options.map(region => [
        region,
        ...cover(choices.filter(({ options }) => !options.includes(region))),
      ]);
      solved.set(key, covers.reduce(better));
    }
    return solved.get(key);
  }

  return cover(choicesFor(positions, regions));
}
