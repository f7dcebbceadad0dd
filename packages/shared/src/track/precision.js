/** Positions and heights are stored and exported to about a centimetre. */
export const DEGREE_DECIMALS = 7;

const STEPS_PER_DEGREE = 10 ** DEGREE_DECIMALS;

export function roundDegrees(degrees) {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** A point's height as it is stored, or null where it has none. */
export function heightOf(point) {
  return Number.isFinite(point[2]) ? Math.round(point[2] * 100) / 100 : null;
}
