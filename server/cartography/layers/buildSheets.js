import { labelSheet } from '../labels/labelSheet.js';
import { generaliseNetwork } from '../network/generaliseNetwork.js';
import { generaliseRailways } from '../network/generaliseRailways.js';
import { listSheets } from './listSheets.js';
import { readRoutes, readSheet } from './readSheet.js';
import { createSheetTables, indexSheetTables, saveSheet } from './sheetTables.js';

const REPORT_EVERY_SHEETS = 20;

/** Builds the cycle map's own tables: its network as drawn, and every label and sign in its place. */
export async function buildSheets({ terrain, report, ...target }) {
  await createSheetTables(target);
  const routesById = await readRoutes(target);
  const sheets = await listSheets(target);
  let settled = [];

  for (const [index, { box, area }] of sheets.entries()) {
    if (index % REPORT_EVERY_SHEETS === 0) report(`Map: sheet ${index + 1} of ${sheets.length}`);
    const features = await readSheet(target, area, routesById);
    const network = generaliseNetwork(features.ways, area);
    const labels = labelSheet({ ...features, box, area, network }, { terrain, settled });
    await saveSheet(target, box, {
      map_ways: network.lines,
      map_bands: network.bands,
      map_roadside_paths: network.roadsideRows,
      map_railways: generaliseRailways(features.railways, area),
      map_marks: labels.flatMap(label => label.marks),
    });

    // No later sheet reaches further north than this one.
    const [, , , top] = area;
    settled = [...settled.filter(({ anchor: [, y] }) => y < top), ...labels];
  }

  await indexSheetTables(target);
}
