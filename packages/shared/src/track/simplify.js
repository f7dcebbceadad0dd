import simplify from 'simplify-js';
import { METRES_PER_DEGREE, metresPerDegreeLon } from '../geo/distance.js';

// Douglas-Peucker takes quadratic time, and recurses as deep as the line is long, on laps and
// zigzags. In runs of this length it does neither.
const POINTS_PER_RUN = 50;

const MAX_LINES = 500;

/** Few of a line's own points, which keep it within `toleranceM` of its course. */
export function simplifyLine(points, toleranceM) {
  if (points.length <= 2) return points;
  const kept = [points[0]];
  for (let start = 0; start < points.length - 1; start += POINTS_PER_RUN) {
    const lonM = metresPerDegreeLon(points[start][1]);
    const run = points
      .slice(start, start + POINTS_PER_RUN + 1)
      .map(point => ({ x: point[0] * lonM, y: point[1] * METRES_PER_DEGREE, point }));
    // The library thins twice, by distance and then by course, so each pass gets half.
    for (const { point } of simplify(run, toleranceM / 2).slice(1)) kept.push(point);
  }
  return kept;
}

/** Each line becomes a native view, so of a track in thousands of pieces only the largest are drawn. */
function withoutFragments(lines) {
  if (lines.length <= MAX_LINES) return lines;
  const largest = new Set(
    [...lines].sort((one, other) => other.length - one.length).slice(0, MAX_LINES),
  );
  return lines.filter(line => largest.has(line));
}

/**
 * Simplifies lines for drawing: to `toleranceM`, and then more coarsely for as long as they hold
 * more than `maxPoints` between them and that still helps.
 */
export function simplifyLines(lines, { toleranceM, maxPoints }) {
  const simplified = withoutFragments(lines).map(line => simplifyLine(line, toleranceM));
  const innerPointCount = simplified.reduce((sum, line) => sum + Math.max(0, line.length - 2), 0);
  if (innerPointCount <= maxPoints) return simplified;
  const coarsening = Math.max(2, Math.sqrt(innerPointCount / maxPoints));
  return simplifyLines(simplified, { toleranceM: toleranceM * coarsening, maxPoints });
}
