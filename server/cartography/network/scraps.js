/** The edges that belong to a connected piece of at most `maxLength` in all. */
export function findScraps(edges, maxLength) {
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
    if (length <= maxLength) scraps.push(...piece);
  }
  return scraps;
}
