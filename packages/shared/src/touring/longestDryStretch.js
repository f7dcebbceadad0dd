const SUPPLY_KINDS = new Set(['water', 'food', 'shop']);

/**
 * The longest `{fromM, toM}` with no water, food or shop, or null if nothing is known. An unmapped
 * stretch may have any number of them, so it ends a dry stretch and is not one itself.
 */
export function longestDryStretch({ lengthM, stops, unmapped }) {
  const interruptions = stops
    .filter(({ place }) => SUPPLY_KINDS.has(place.type))
    .map(({ alongM }) => ({ fromM: alongM, toM: alongM }))
    .concat(unmapped, { fromM: lengthM, toM: lengthM })
    .sort((one, other) => one.fromM - other.fromM);

  let longest = null;
  let dryFromM = 0;
  for (const { fromM, toM } of interruptions) {
    const longestM = longest ? longest.toM - longest.fromM : 0;
    if (fromM - dryFromM > longestM) longest = { fromM: dryFromM, toM: fromM };
    dryFromM = Math.max(dryFromM, toM);
  }
  return longest;
}
