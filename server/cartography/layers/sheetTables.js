import { toGeometry } from '../lines/toGeometry.js';
import { METRES_PER_DP } from '../mercator.js';

// Lines are cut at the border of their sheet. A mark belongs to one sheet as a whole.
const TABLES = {
  map_ways: {
    columns: {
      rank: 'text',
      traffic: 'text',
      surface: 'text',
      is_link: 'boolean',
      is_tunnel: 'boolean',
      is_rail_trail: 'boolean',
    },
  },
  map_bands: { columns: { network: 'text' } },
  map_roadside_paths: { columns: { side: 'text' } },
  map_railways: { columns: { is_tunnel: 'boolean' } },
  map_marks: { columns: { kind: 'text', text: 'text', angle: 'int' }, isUncut: true },
};

const declare = columns => Object.entries(columns).map(column => column.join(' '));

export async function createSheetTables({ pool, schema }) {
  for (const [table, { columns }] of Object.entries(TABLES)) {
    await pool.query(
      `CREATE TABLE ${schema}.${table} (${declare(columns)}, geom geometry(Geometry, 3857))`,
    );
  }
}

/** Adds the features of the sheet in `box`, each with its `points` and its table's columns. */
export async function saveSheet({ pool, schema }, box, featuresByTable) {
  const whole = 'ST_SetSRID(ST_GeomFromGeoJSON(geom), 3857)';
  const corners = box.map(dp => dp * METRES_PER_DP);
  const cut = `ST_ClipByBox2D(${whole}, ST_MakeEnvelope(${corners}, 3857))`;

  for (const [table, { columns, isUncut }] of Object.entries(TABLES)) {
    const rows = featuresByTable[table].map(({ points, ...row }) => ({
      ...row,
      geom: toGeometry(points),
    }));
    await pool.query(
      `INSERT INTO ${schema}.${table}
       SELECT ${Object.keys(columns)}, part.geom
       FROM json_to_recordset($1) AS feature(${declare(columns)}, geom text),
         ST_Dump(${isUncut ? whole : cut}) AS part`,
      [JSON.stringify(rows)],
    );
  }
}

export async function indexSheetTables({ pool, schema }) {
  for (const table of Object.keys(TABLES)) {
    await pool.query(`
      CREATE INDEX ON ${schema}.${table} USING gist (geom);
      ANALYZE ${schema}.${table}`);
  }
}
