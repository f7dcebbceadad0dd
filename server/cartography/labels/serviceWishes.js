import { optionAt, optionsAround } from './options.js';
import { SIGN_DP } from './signSizes.js';

// One symbol says "you can eat here" for a whole village. The rarer the service, the more show.
const SPACING_DP = {
  station: 25,
  campsite: 30,
  repair: 130,
  castle: 50,
  bathing: 70,
  water: 105,
  shop: 120,
  food: 105,
  lodging: 130,
  viewpoint: 90,
  shelter: 90,
};

// In a town centre there is no room for these, and nobody doubts that they are there.
const MAX_INK = { shop: 4, food: 4, lodging: 4, viewpoint: 6, shelter: 6 };

// These matter where there is nothing else.
const SOLITUDE_DP = { shelter: 55, viewpoint: 30 };

const SIZE = [SIGN_DP.service, SIGN_DP.service];

function serviceWish({ type, point }) {
  const mark = { kind: type };
  return {
    anchor: point,
    listOptions: () => [optionAt(point, SIZE, mark), ...optionsAround(point, SIZE, mark, [-2, 3])],
    spacing: { [type]: SPACING_DP[type], service: SOLITUDE_DP[type] ?? 0 },
    maxInk: MAX_INK[type],
    isOnWay: type === 'station',
  };
}

/** Symbols for the services of these types, in the order of the types. */
export function serviceWishes(services, types) {
  return types.flatMap(type => services.filter(service => service.type === type).map(serviceWish));
}
