// A fountain stays on the list while the rider stands beside it.
const JUST_PASSED_M = 100;

/**
 * The list from `fromM` on, in riding order: `{key, stop}` for each stop of the chosen kinds (none
 * means all), and `{key, unmapped}` for each stretch about which nothing is known.
 */
export function aheadRows({ stops, unmapped }, { fromM, kinds }) {
  const stopRows = stops
    .map((stop, index) => ({ key: `stop ${index}`, alongM: stop.alongM, stop }))
    .filter(({ stop }) => kinds.length === 0 || kinds.includes(stop.place.type))
    .filter(({ alongM }) => alongM >= fromM - JUST_PASSED_M);
  const unmappedRows = unmapped
    .filter(({ toM }) => toM > fromM)
    .map(stretch => ({ key: `unmapped ${stretch.toM}`, alongM: stretch.fromM, unmapped: stretch }));
  return [...unmappedRows, ...stopRows].sort((one, other) => one.alongM - other.alongM);
}
