import { foldName } from '@radblatt/shared/names/foldName.js';
import { hasAnyTag, serviceType } from './serviceType.js';

const SETTLEMENTS = new Map([
  ['city', { type: 'city', usualPopulation: 100_000 }],
  ['town', { type: 'town', usualPopulation: 10_000 }],
  ['village', { type: 'village', usualPopulation: 700 }],
  ['suburb', { type: 'suburb', usualPopulation: 2000 }],
  ['quarter', { type: 'suburb', usualPopulation: 500 }],
  ['hamlet', { type: 'hamlet', usualPopulation: 50 }],
  ['isolated_dwelling', { type: 'hamlet', usualPopulation: 5 }],
]);

const SIGHTS = {
  tourism: ['attraction', 'museum', 'viewpoint', 'zoo', 'theme_park'],
  historic: [
    'castle',
    'ruins',
    'monastery',
    'monument',
    'archaeological_site',
    'city_gate',
    'fort',
  ],
  amenity: ['monastery'],
  natural: ['cave_entrance'],
  waterway: ['waterfall'],
};
const SIGHTS_IF_FAMOUS = {
  amenity: ['place_of_worship', 'townhall'],
  man_made: ['lighthouse', 'windmill'],
};
const WATERS = { natural: ['water'], landuse: ['reservoir'] };
const NOT_LAKES = {
  water: ['river', 'canal', 'stream', 'lock', 'wastewater'],
  amenity: ['fountain'],
};

// Importance is a type's floor, plus up to its range for the place's size or fame.
const IMPORTANCE = {
  city: { floor: 0.8, range: 0.2 },
  town: { floor: 0.6, range: 0.3 },
  village: { floor: 0.45, range: 0.25 },
  suburb: { floor: 0.4, range: 0.15 },
  hamlet: { floor: 0.27, range: 0.15 },
  station: { floor: 0.35, range: 0.05 },
  peak: { floor: 0.27, range: 0.2 },
  lake: { floor: 0.22, range: 0.5 },
  campsite: { floor: 0.33, range: 0.05 },
  sight: { floor: 0.25, range: 0.35 },
  street: { floor: 0.1, range: 0 },
};

const OTHER_NAME_KEYS = ['name:de', 'name:en', 'alt_name', 'short_name', 'official_name'];
// So that "Bahnhof Füssen" finds the station, which is only called "Füssen".
const COMMON_NOUNS = {
  station: ['Bahnhof', 'Station'],
  campsite: ['Camping', 'Campingplatz', 'Campsite'],
};

const hasArticle = tags => 'wikipedia' in tags || 'wikidata' in tags;

/** Where `value` lies between `low` and `high` on a logarithmic scale, from 0 to 1. */
const logShare = (value, low, high) =>
  Math.min(1, Math.log(Math.max(value, low) / low) / Math.log(high / low));

function placeType(tags) {
  if (SETTLEMENTS.has(tags.place)) return SETTLEMENTS.get(tags.place).type;
  const service = serviceType(tags);
  if (service === 'station' || service === 'campsite') return service;
  if (tags.natural === 'peak' || tags.natural === 'volcano') return 'peak';
  if (hasAnyTag(tags, WATERS) && !hasAnyTag(tags, NOT_LAKES)) return 'lake';
  if (hasAnyTag(tags, SIGHTS) || (hasAnyTag(tags, SIGHTS_IF_FAMOUS) && hasArticle(tags)))
    return 'sight';
  return tags.highway ? 'street' : null;
}

function populationOf(tags) {
  if (!SETTLEMENTS.has(tags.place)) return null;
  const counted = Number.parseInt(tags.population?.replace(/[ .,](?=\d{3})/g, ''), 10);
  return counted > 0 && counted < 1e8 ? counted : SETTLEMENTS.get(tags.place).usualPopulation;
}

function prominence({ type, population, areaM2, tags }) {
  if (population) return logShare(population, 1, 1e6);
  if (type === 'lake') return logShare(areaM2, 1e4, 1e8);
  const translations = Object.keys(tags).filter(key => key.startsWith('name:')).length;
  return (hasArticle(tags) ? 0.5 : 0) + 0.5 * logShare(translations, 1, 10);
}

function foldedNamesOf(type, tags) {
  const otherNames = OTHER_NAME_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
  const names = [tags.name, ...otherNames, ...(COMMON_NOUNS[type] ?? [])];
  return [...new Set(names.map(foldName))].filter(Boolean);
}

/** What a named feature is to search, or null if nobody would look for it. */
export function describePlace(tags, areaM2 = 0) {
  const type = placeType(tags);
  if (!type) return null;

  const population = populationOf(tags);
  const { floor, range } = IMPORTANCE[type];
  const ele = Math.round(Number.parseFloat(tags.ele));
  return {
    name: tags.name,
    type,
    population,
    ele: type === 'peak' && Math.abs(ele) < 9000 ? ele : null,
    importance: Number((floor + range * prominence({ type, population, areaM2, tags })).toFixed(3)),
    foldedNames: foldedNamesOf(type, tags),
  };
}
