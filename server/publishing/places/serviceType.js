import { SERVICE_TYPES } from '@radblatt/shared/places/serviceTypes.js';

const TAGS_BY_TYPE = {
  campsite: { tourism: ['camp_site'] },
  lodging: { tourism: ['hotel', 'guest_house', 'hostel', 'motel', 'alpine_hut'] },
  food: { amenity: ['restaurant', 'cafe', 'fast_food', 'biergarten', 'pub', 'ice_cream'] },
  shop: {
    shop: ['supermarket', 'convenience', 'bakery', 'butcher', 'general', 'farm', 'greengrocer'],
  },
  water: { amenity: ['drinking_water'], drinking_water: ['yes'] },
  repair: {
    shop: ['bicycle'],
    amenity: ['bicycle_repair_station'],
    'service:bicycle:repair': ['yes'],
  },
  shelter: { amenity: ['shelter'], tourism: ['wilderness_hut'] },
  viewpoint: { tourism: ['viewpoint'] },
  castle: { historic: ['castle'] },
  bathing: { leisure: ['bathing_place', 'swimming_area', 'beach_resort', 'water_park'] },
  station: { railway: ['station', 'halt'] },
};

const EXCEPTIONS_BY_TYPE = {
  campsite: { group_only: ['yes'], scout: ['yes'], tents: ['no'] },
  water: { drinking_water: ['no'] },
  shelter: { shelter_type: ['public_transport', 'field_shelter'], highway: ['bus_stop'] },
  station: { station: ['subway', 'miniature', 'funicular'] },
};

const CLOSED = { access: ['private', 'no'], disused: ['yes'], abandoned: ['yes'] };

/** Whether any tag has one of the values that `valuesByKey` lists for it. */
export function hasAnyTag(tags, valuesByKey = {}) {
  return Object.keys(valuesByKey).some(key => valuesByKey[key].includes(tags[key]));
}

/** What a passing rider gets here, as one of SERVICE_TYPES, or null. */
export function serviceType(tags) {
  if (hasAnyTag(tags, CLOSED)) return null;
  const isOffered = type =>
    hasAnyTag(tags, TAGS_BY_TYPE[type]) && !hasAnyTag(tags, EXCEPTIONS_BY_TYPE[type]);
  return SERVICE_TYPES.find(isOffered) ?? null;
}
