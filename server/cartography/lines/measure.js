/** A line is a list of [x, y] points of the cycle map, so all lengths here are in dp. */

export const distance = (from, to) => Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);

/** In radians, anticlockwise from east. */
export const direction = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** The direction of a line at one of its points, taken over `reach` points either side. */
export function directionAt(points, index, reach = 1) {
  const last = points.length - 1;
  return direction(points[Math.max(index - reach, 0)], points[Math.min(index + reach, last)]);
}

export const middleOf = list => list[Math.floor(list.length / 2)];

export function lengthOf(points) {
  let length = 0;
  for (let at = 1; at < points.length; at++) length += distance(points[at - 1], points[at]);
  return length;
}

/** Evenly spaced points from one end of a line to the other, about `spacing` apart. */
export function resample(points, spacing) {
  const length = lengthOf(points);
  const stepCount = Math.max(1, Math.round(length / spacing));
  const step = length / stepCount;
  const samples = [points[0]];
  let passed = 0;
  for (let at = 1; at < points.length; at++) {
    const [from, to] = [points[at - 1], points[at]];
    const span = distance(from, to);
    while (samples.length < stepCount && samples.length * step < passed + span) {
      const share = (samples.length * step - passed) / span;
      samples.push([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
    }
    passed += span;
  }
  samples.push(points.at(-1));
  return samples;
}
