import { buildLandCover } from './buildLandCover.js';
import { buildLines } from './buildLines.js';
import { buildSheets } from './buildSheets.js';

/** The import's map step: derives from a schema's geodata the tables that the two maps draw. */
export async function buildMapLayers({ pool, schema, terrain, report }) {
  await buildLandCover({ pool, schema });
  await buildLines({ pool, schema });
  await buildSheets({ pool, schema, terrain, report });
}
