import { buildLandCover } from './buildLandCover.js';
import { buildBorders } from './buildBorders.js';
import { buildOverviews } from './buildOverviews.js';
import { buildSheets } from './buildSheets.js';

/** The import's map step: derives from a schema's geodata the tables that the two maps draw. */
export async function buildMapLayers({ pool, schema, terrain, report }) {
  await buildLandCover({ pool, schema });
  await buildBorders({ pool, schema });
  await buildSheets({ pool, schema, terrain, report });
  await buildOverviews({ pool, schema });
}
