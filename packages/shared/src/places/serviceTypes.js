/** What a rider stops for. The map draws these, and region packages list them. */
export const SERVICE_TYPES = [
  'campsite',
  'lodging',
  'food',
  'shop',
  'water',
  'repair',
  'shelter',
  'viewpoint',
  'castle',
  'bathing',
  'station',
];
