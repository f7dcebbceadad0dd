/** The seconds from the first to the last time of each segment, together; null without times. */
export function durationOf({ segmentStarts, times }) {
  if (!times) return null;
  let durationMs = 0;
  segmentStarts.forEach((start, index) => {
    const known = times.slice(start, segmentStarts[index + 1]).filter(time => time !== null);
    if (known.length > 1) durationMs += Math.max(0, known.at(-1) - known[0]);
  });
  return Math.round(durationMs / 1000) || null;
}
