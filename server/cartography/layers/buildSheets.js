import { labelSheet } from '../labels/labelSheet.js';
import { toGeometry } from '../lines/toGeometry.js';
import { METRES_PER_DP } from '../mercator.js';
import { generaliseNetwork } from '../network/generaliseNetwork.js';
import { generaliseRailways } from '../network/generaliseRailways.js';
import { listSheets } from './listSheets.js';
import { readSheet } from './readSheet.js';

const COLUMNS_BY_TABLE = {
  map_ways: `rank text, traffic text, surface text,
    is_link boolean, is_tunnel boolean, is_rail_trail boolean`,
  map_bands: 'network text',
  map_roadside_paths: 'side text',
  map_railways: 'is_tunnel boolean',
  map_marks: 'kind text, text text, angle int',
};
const TABLES = Object.keys(COLUMNS_BY_TABLE);

const REPORT_EVERY_SHEETS = 20;

const toJson = features =>
  JSON.stringify(features.map(({ points, ...row }) => ({ ...row, geom: toGeometry(points) })));

function saveSheet({ pool, schema }, { box, network, railways, marks }) {
  const whole = 'ST_SetSRID(ST_GeomFromGeoJSON(geom), 3857)';
  const corners = box.map(dp => dp * METRES_PER_DP);
  const clipped = `ST_ClipByBox2D(${whole}, ST_MakeEnvelope(${corners}, 3857))`;

  function insert(table, features, geom) {
    const columns = COLUMNS_BY_TABLE[table];
    const names = columns.split(',').map(column => column.trim().split(' ')[0]);
    return pool.query(
      `INSERT INTO ${schema}.${table}
       SELECT ${names}, part.geom
       FROM json_to_recordset($1) AS feature(${columns}, geom text), ST_Dump(${geom}) AS part`,
      [toJson(features)],
    );
  }

  return Promise.all([
    insert('map_ways', network.lines, clipped),
    insert('map_bands', network.bands, clipped),
    insert('map_roadside_paths', network.roadsideRows, clipped),
    insert('map_railways', railways, clipped),
    insert('map_marks', marks, whole),
  ]);
}

/** Builds the cycle map's own tables: its network as drawn, and every label and sign in its place. */
export async function buildSheets({ terrain, report, ...target }) {
  const { pool, schema } = target;
  for (const table of TABLES) {
    await pool.query(
      `CREATE TABLE ${schema}.${table} (${COLUMNS_BY_TABLE[table]}, geom geometry(Geometry, 3857))`,
    );
  }

  const sheets = await listSheets(target);
  let settled = [];
  for (const [index, { box, area }] of sheets.entries()) {
    if (index % REPORT_EVERY_SHEETS === 0) report(`Map: sheet ${index + 1} of ${sheets.length}`);
    const sheet = await readSheet(target, { box, area });
    const network = generaliseNetwork(sheet.ways, area);
    const labels = labelSheet({ ...sheet, network }, { terrain, settled });
    await saveSheet(target, {
      box,
      network,
      railways: generaliseRailways(sheet.railways, area),
      marks: labels.flatMap(label => label.marks),
    });

    const [, , , northEdge] = area;
    settled = [...settled.filter(({ anchor: [, y] }) => y < northEdge), ...labels];
  }

  for (const table of TABLES) {
    await pool.query(`
      CREATE INDEX ON ${schema}.${table} USING gist (geom);
      ANALYZE ${schema}.${table}`);
  }
}
