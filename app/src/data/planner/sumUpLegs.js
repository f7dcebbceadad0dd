const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

const kmInModes = (legs, modes) =>
  sumOf(legs, leg => (modes.includes(leg.mode) ? leg.lengthM / 1000 : 0));

/** Kilometres by kind. Only the router knows the kinds, so other legs count as unknown. */
function kmByKind(legs, field) {
  const totals = {};
  for (const leg of legs) {
    const kinds = leg.details?.[field] ?? { unknown: leg.lengthM / 1000 };
    for (const [kind, km] of Object.entries(kinds)) totals[kind] = (totals[kind] ?? 0) + km;
  }
  return totals;
}

const warningsOf = ({ details, startM }) =>
  (details?.warnings ?? []).map(warning => ({
    ...warning,
    startKm: startM / 1000 + warning.startKm,
  }));

/** What the drawn legs of a plan add up to. */
export function sumUpLegs(legs) {
  return {
    isRouting: legs.some(leg => leg.mode === 'routing'),
    canRetry: legs.some(leg => leg.mode === 'unrouted'),
    notRoutedKm: kmInModes(legs, ['unrouted', 'straight']),
    routedKm: kmInModes(legs, ['routed']),
    signpostedKm: sumOf(legs, leg => ((leg.details?.signpostedShare ?? 0) * leg.lengthM) / 1000),
    surfaceKm: kmByKind(legs, 'surfaceKm'),
    trafficKm: kmByKind(legs, 'trafficKm'),
    warnings: legs.flatMap(warningsOf),
  };
}
