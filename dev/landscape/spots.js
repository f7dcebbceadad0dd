/** Plane geometry on spots. */

export const distanceKm = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const between = (from, to, share) =>
  from.map((value, axis) => value + (to[axis] - value) * share);

export const shifted = ([east, north], angle, km) => [
  east + km * Math.cos(angle),
  north + km * Math.sin(angle),
];

export const angleOf = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** Each item of a list with the one after it. */
export const stepsOf = list => list.slice(1).map((item, index) => [list[index], item]);

export function range(from, to, step) {
  return Array.from(
    { length: Math.round((to - from) / step) + 1 },
    (_, index) => from + index * step,
  );
}

/** Rounds a line's corners by cutting them, as Chaikin does. Its ends stay. */
export function rounded(line, passes = 2) {
  if (passes === 0 || line.length < 3) return line;
  const cut = stepsOf(line).flatMap(([from, to]) => [
    between(from, to, 0.25),
    between(from, to, 0.75),
  ]);
  return rounded([line[0], ...cut.slice(1, -1), line.at(-1)], passes - 1);
}
