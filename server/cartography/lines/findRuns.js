/**
 * The stretches in which `flags` are true, each as the [start, end] to slice by. Stretches with at
 * most `maxGap` flags between them are joined, and then those under `minLength` are dropped.
 */
export function findRuns(flags, { maxGap = 0, minLength = 1 } = {}) {
  const runs = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    const last = runs.at(-1);
    if (last && index - last[1] <= maxGap) last[1] = index + 1;
    else runs.push([index, index + 1]);
  });
  return runs.filter(([start, end]) => end - start >= minLength);
}
