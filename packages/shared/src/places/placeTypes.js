/** Places where people live, largest first. */
export const SETTLEMENT_TYPES = ['city', 'town', 'village', 'suburb', 'hamlet'];

/** Everything that search finds. */
export const PLACE_TYPES = [
  ...SETTLEMENT_TYPES,
  'station',
  'peak',
  'lake',
  'campsite',
  'sight',
  'street',
];
