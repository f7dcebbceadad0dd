const NETWORKS = new Map([
  ['icn', 'national'],
  ['ncn', 'national'],
  ['rcn', 'regional'],
]);
const UNSIGNED_STATES = new Set(['proposed', 'planned', 'recommended', 'disused', 'abandoned']);

// Before network:type existed, a link said which junctions it joins in its note, ref or name.
const JUNCTION_PAIR = /^\d{1,3}\s*[-–]\s*\d{1,3}\b/;

/** What a bicycle route relation is, or null if it has no signposts. */
export function describeRoute(tags) {
  if (UNSIGNED_STATES.has(tags.state) || tags.signposted === 'no') return null;

  const namesTwoJunctions = [tags.note, tags.ref, tags.name].some(text =>
    JUNCTION_PAIR.test(text ?? ''),
  );
  return {
    network: NETWORKS.get(tags.network) ?? 'local',
    isJunctionLink: tags['network:type'] === 'node_network' || namesTwoJunctions,
  };
}
