/**
 * What the sample landscape holds. Everything in it is invented. A *spot* is `[east, north]` in
 * kilometres from the market square of Speichenfurt.
 */
import {
  METRES_PER_DEGREE,
  metresPerDegreeLon,
  offsetPosition,
} from '@radblatt/shared/geo/distance.js';

const MARKET_SQUARE = [10.3167, 47.7267];

export const HALF_WIDTH_KM = 14;
export const HALF_HEIGHT_KM = 11;

export function toPosition([eastKm, northKm]) {
  return offsetPosition(MARKET_SQUARE, eastKm * 1000, northKm * 1000).map(degrees =>
    Number(degrees.toFixed(6)),
  );
}

export function toSpot([lon, lat]) {
  const [squareLon, squareLat] = MARKET_SQUARE;
  const eastM = (lon - squareLon) * metresPerDegreeLon(squareLat);
  return [eastM / 1000, ((lat - squareLat) * METRES_PER_DEGREE) / 1000];
}

export const TOWNS = {
  Speichenfurt: { spot: [0, 0], population: 14_000 },
  'Bad Freilauf': { spot: [8.6, 6.6], population: 6200 },
  Kettingen: { spot: [-9.4, -1.5], population: 5100 },
  Felgenau: { spot: [-4.6, -1.1], population: 1500 },
  Nabenhausen: { spot: [5.2, -0.7], population: 1900 },
  Ritzelried: { spot: [10.8, 0.6], population: 1300 },
  Sattelbach: { spot: [-1.2, 3.6], population: 1100 },
  Klingelberg: { spot: [2.6, 4.4], population: 700 },
  'Sankt Tandem': { spot: [0.4, 8.4], population: 1600 },
  Flickenrode: { spot: [-6.2, 4.2], population: 600 },
  Gepäckhofen: { spot: [-11, 3.4], population: 800 },
  Rückenwinden: { spot: [-8, 8.4], population: 1400 },
  Ventilen: { spot: [1.4, -3.9], population: 1200 },
  Dynamoos: { spot: [-2.9, -6.6], population: 900 },
  Pumpenweiler: { spot: [2.6, -8.6], population: 700 },
  Kurbelstein: { spot: [7, -5], population: 1700 },
  Bremsheim: { spot: [11, -8], population: 800 },
  Schlauchingen: { spot: [-7.6, -5.4], population: 1000 },
  Gabelfingen: { spot: [-10.8, -8.4], population: 1300 },
};

export const RIVER_NAME = 'Radel';
export const LAKE = {
  name: 'Felgensee',
  spot: [-0.9, -5],
  radiusKm: 1.05,
  levelM: 708,
  landings: [
    [0.4, -4.3],
    [-2, -5.8],
  ],
};
export const CASTLE = { name: 'Burg Kurbelstein', spot: [7.9, -4.1] };

/** Each runs from its source to the river. */
export const STREAMS = {
  Sattelbach: [
    [0.2, 9.6],
    [-0.9, 6.6],
    [-1.5, 3.6],
    [-1.3, 0.8],
  ],
  Freilauf: [
    [7.6, 10],
    [8.3, 6.4],
    [6.6, 3.6],
    [6, 1],
  ],
  Flickbach: [
    [-8.6, 9.6],
    [-7.4, 6.6],
    [-6.6, 4],
    [-7.6, 1],
  ],
  Seeache: [
    [-4.4, -10],
    [-3.2, -6.9],
    [-0.9, -5],
    [-1.6, -2.9],
  ],
  Kurbel: [
    [11.8, -9.6],
    [9.4, -6.9],
    [6.8, -5.3],
    [4.6, -3.2],
  ],
  Gabelbach: [
    [-12, -10],
    [-9.8, -7.2],
    [-8, -5.2],
  ],
};

export const PEAKS = {
  'Großer Gang': [4.4, 7.4],
  Wiegetritt: [-4.2, 7],
  Schaltkopf: [2.6, 2.2],
  Lenkerhöhe: [-10.6, 6.4],
  Plattenbühl: [5.4, -7.8],
  Bergwertung: [-6, -8.4],
  Ritzelhorn: [11, -3.8],
  Katzenauge: [11.4, 3.8],
};

/** Where roads and rails leave the map. */
const EXITS = {
  west: [-14, -1.2],
  east: [14, 1.2],
  north: [1.6, 11],
  south: [1.6, -11],
  northWest: [-11, 11],
  northEast: [14, 9],
  southWest: [-14, -9.6],
  southEast: [14, -9.6],
};

export const spotOf = name => TOWNS[name]?.spot ?? EXITS[name];

export const RAILWAY = [
  'west',
  'Kettingen',
  'Felgenau',
  'Speichenfurt',
  'Nabenhausen',
  'Ritzelried',
  'east',
];
export const RAIL_TRAIL = {
  name: 'Alte Freilaufbahn',
  stops: ['Speichenfurt', 'Sattelbach', 'Klingelberg', 'Bad Freilauf'],
};

export const ROADS = [
  { stops: RAILWAY, tags: { highway: 'primary', ref: 'B 700', 'cycleway:right': 'track' } },
  {
    stops: ['Speichenfurt', 'Sattelbach', 'Sankt Tandem', 'north'],
    tags: { highway: 'secondary', ref: 'L 26' },
  },
  {
    stops: ['Speichenfurt', 'Ventilen', 'Pumpenweiler', 'south'],
    tags: { highway: 'secondary', ref: 'L 28', 'cycleway:right': 'track' },
  },
  {
    stops: ['southEast', 'Bremsheim', 'Kurbelstein', 'Nabenhausen', 'Bad Freilauf', 'northEast'],
    tags: { highway: 'secondary', ref: 'L 29' },
  },
  {
    stops: [
      'southWest',
      'Gabelfingen',
      'Schlauchingen',
      'Kettingen',
      'Flickenrode',
      'Rückenwinden',
      'northWest',
    ],
    tags: { highway: 'tertiary', ref: 'K 11' },
  },
  {
    stops: ['Rückenwinden', 'Sankt Tandem', 'Bad Freilauf'],
    tags: { highway: 'tertiary', ref: 'K 14' },
  },
  {
    stops: ['Schlauchingen', 'Dynamoos', 'Pumpenweiler', 'Kurbelstein'],
    tags: { highway: 'tertiary', ref: 'K 21' },
  },
];

export const SIGNED_ROUTES = [
  {
    tags: { name: 'Felgensee-Runde', ref: 'FS', network: 'lcn' },
    stops: ['Speichenfurt', 'Ventilen', 'Dynamoos', 'Felgenau', 'Speichenfurt'],
  },
  {
    tags: { name: 'Rückenwind-Route', ref: 'RW', network: 'rcn' },
    stops: [
      'Kettingen',
      'Gepäckhofen',
      'Rückenwinden',
      'Flickenrode',
      'Sattelbach',
      'Sankt Tandem',
    ],
  },
  {
    tags: { name: 'Burgenradweg', ref: 'BU', network: 'rcn' },
    stops: ['Ventilen', 'Kurbelstein', 'Bremsheim', 'Ritzelried', 'Bad Freilauf'],
  },
];

/** Numbered junctions, each linked to the next. */
export const JUNCTIONS = {
  Kettingen: 11,
  Gabelfingen: 12,
  Schlauchingen: 14,
  Dynamoos: 21,
  Pumpenweiler: 23,
  Ventilen: 24,
};
