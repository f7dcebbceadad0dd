const MAX_SCRAP_DP = 24;

/** The edges that belong to a connected piece too small to read as a way. */
export function findScraps(edges) {
  const waiting = new Set(edges);
  const scraps = [];
  for (const first of waiting) {
    waiting.delete(first);
    const piece = [first];
    let length = 0;
    for (const edge of piece) {
      length += edge.length;
      for (const junction of edge.ends) {
        piece.push(...junction.edges.filter(next => waiting.delete(next)));
      }
    }
    if (length <= MAX_SCRAP_DP) scraps.push(...piece);
  }
  return scraps;
}
