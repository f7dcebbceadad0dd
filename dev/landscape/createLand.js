import { Delaunay } from 'd3-delaunay';
import { createNoise2D } from 'simplex-noise';
import { CASTLE, HALF_WIDTH_KM, LAKE, PEAKS, STREAMS, TOWNS } from './plan.js';
import { angleOf, distanceKm, range, rounded, shifted } from './spots.js';

const RIVER_LEVEL_M = 665;
const RIVER_FALL_M_PER_KM = 1.5;
const UPLAND_RISE_M_PER_KM = 9;
const HILL_M = 75;
const PEAK_M = 110;

/** Rises smoothly from 0 to 1 as `value` goes from 0 to `full`. */
function ease(value, full) {
  const share = Math.min(1, Math.max(0, value / full));
  return share * share * (3 - 2 * share);
}

export const townRadiusKm = town => 0.15 + Math.sqrt(town.population) / 140;

/** The lie of the land: its waters as lines of spots, and its heights and cover as functions. */
export function createLand(random) {
  const noise2D = createNoise2D(random);
  const noise = ([east, north], sizeKm) => noise2D(east / sizeKm + sizeKm, north / sizeKm);
  const warped = ([east, north], sizeKm, byKm) => [
    east + byKm * noise([east, north], sizeKm),
    north + byKm * noise([north, east], sizeKm),
  ];

  const riverNorthAt = east =>
    -1.1 + 0.09 * east + 0.45 * Math.cos(east / 1.9) + 0.22 * noise([east, 0], 1.5);
  const river = range(-HALF_WIDTH_KM - 1, HALF_WIDTH_KM + 1, 0.05).map(east => [
    east,
    riverNorthAt(east),
  ]);

  const streams = Object.entries(STREAMS).map(([name, course]) => {
    const mouthEast = course.at(-1)[0] + 0.5;
    const mouth = [mouthEast, riverNorthAt(mouthEast)];
    const meander = spot => warped(spot, 0.9, 0.09 * ease(distanceKm(spot, mouth), 0.5));
    return { name, line: rounded([...course, mouth], 5).map(meander) };
  });

  const lakeRadiusKm = angle =>
    LAKE.radiusKm *
    (1 + 0.4 * Math.cos(2 * angle - 1.1) + 0.14 * noise(shifted([0, 0], angle, 1), 1));
  const shore = range(0, 357, 3)
    .map(degrees => (degrees * Math.PI) / 180)
    .map(angle => shifted(LAKE.spot, angle, lakeRadiusKm(angle)));
  const fromLakeKm = spot => distanceKm(LAKE.spot, spot) - lakeRadiusKm(angleOf(LAKE.spot, spot));
  const northOfRiverKm = spot => spot[1] - riverNorthAt(spot[0]);

  const streamSpots = streams.flatMap(stream => stream.line);
  const streamIndex = Delaunay.from(streamSpots);
  const fromStreamKm = spot => distanceKm(spot, streamSpots[streamIndex.find(...spot)]);

  /** 0 on a valley's floor, 1 up in the hills. */
  const hilliness = spot =>
    ease(fromStreamKm(spot) + 0.1, 1.7) * ease(Math.abs(northOfRiverKm(spot)) - 0.7, 2.2);

  function heightM(spot) {
    const spurs = 1 + 0.3 * noise(spot, 2.3) + 0.12 * noise(spot, 0.9);
    const dome = (top, radiusKm) => Math.exp(-(((spurs * distanceKm(spot, top)) / radiusKm) ** 2));
    const peaks = Object.values(PEAKS).reduce((sum, top) => sum + dome(top, 1.1), 0);
    const hillsM = HILL_M * (1 + (1 - peaks) * (0.5 * noise(spot, 4.5) + 0.16 * noise(spot, 1.6)));
    const floorM =
      RIVER_LEVEL_M -
      RIVER_FALL_M_PER_KM * spot[0] +
      UPLAND_RISE_M_PER_KM * Math.abs(northOfRiverKm(spot));
    const landM =
      floorM +
      hilliness(spot) ** (spurs * spurs) * hillsM +
      PEAK_M * (peaks + 0.5 * dome(CASTLE.spot, 0.5));
    return LAKE.levelM + (landM - LAKE.levelM) * ease(fromLakeKm(spot), 1.4);
  }

  /** Below zero within a town's ragged edge. */
  function fromTownKm(spot) {
    const raggedness = 1 + 0.3 * noise(spot, 0.8);
    return Math.min(
      ...Object.values(TOWNS).map(
        town => distanceKm(spot, town.spot) - townRadiusKm(town) * raggedness,
      ),
    );
  }

  /** Above zero in a wood. */
  function woodiness(spot) {
    const patches = 0.6 * noise(spot, 3.7) + 0.45 * noise(spot, 1.7) + 0.13 * noise(spot, 0.5);
    return Math.min(
      patches + 0.4 * hilliness(spot) - 0.45,
      fromLakeKm(spot),
      fromTownKm(spot) - 0.35,
    );
  }

  return {
    river,
    streams,
    shore,
    noise,
    heightM,
    woodiness,
    fromTownKm,
    fromLakeKm,
    northOfRiverKm,
  };
}
