import { OVERVIEWS } from '../layers/buildOverviews.js';
import { borders } from '../themes/borders.js';
import { buildings, landCover, outlinedBuildings } from '../themes/land.js';
import { railways } from '../themes/railways.js';
import { waters, waterways } from '../themes/water.js';
import { lineNames, placeNames, serviceNames, serviceSigns } from './labels.js';
import { overviewLines, streets, tracks, widthScale } from './streets.js';

function overviewLayers(z, { maxZoom }) {
  return [
    landCover({ table: `map_cover_${maxZoom}` }),
    waters(`map_cover_${maxZoom}`, `map_sea_${maxZoom}`),
    overviewLines(z, `map_lines_${maxZoom}`),
    borders,
    placeNames(z, 'map_settlements'),
  ];
}

function streetLayers(z) {
  return [
    landCover({ opacity: z >= 15 ? 0.65 : 1 }),
    waterways(1.4 * widthScale(z)),
    waters(),
    z === 14 && buildings,
    z >= 15 && outlinedBuildings,
    borders,
    streets(z),
    z >= 15 && tracks,
    railways,
    placeNames(z, 'places'),
    z >= 16 && serviceSigns,
    z >= 14 && lineNames,
    z >= 17 && serviceNames,
  ].filter(Boolean);
}

/** What the open map draws at a zoom, from the bottom up. */
export function openMapLayers(z) {
  const overview = OVERVIEWS.find(({ maxZoom }) => z <= maxZoom);
  return overview ? overviewLayers(z, overview) : streetLayers(z);
}
