import { allocateGraph, layoutOf, piecesOf } from '@radblatt/routing/graph/graphPieces.js';
import { streamRows } from '../database/streamRows.js';

const LAYOUT_PIECE = -1;
const PIECES_PER_BATCH = 8;

/** The routing graph of the live geodata, or of the schema that an import is building. */
export function createRouteRepository(pool, schema = 'geo') {
  const table = `${schema}.routing_graph`;

  async function saveGraph(graph) {
    // Stored EXTERNAL, the pieces are not compressed, which would only slow both directions down.
    await pool.query(`
      CREATE TABLE ${table} (piece integer PRIMARY KEY, bytes bytea NOT NULL);
      ALTER TABLE ${table} ALTER bytes SET STORAGE EXTERNAL`);
    const insert = (piece, bytes) =>
      pool.query(`INSERT INTO ${table} VALUES ($1, $2)`, [piece, bytes]);

    await insert(LAYOUT_PIECE, Buffer.from(JSON.stringify(layoutOf(graph))));
    for (const [piece, bytes] of piecesOf(graph).entries()) await insert(piece, bytes);
  }

  /** Changes with every import, since each makes a new table. Null before the first. */
  async function readGraphId() {
    const { rows } = await pool.query('SELECT to_regclass($1)::oid AS id', [table]);
    return rows[0].id;
  }

  // One statement reads it all, so an import that ends meanwhile cannot mix two graphs.
  async function loadGraph() {
    const query = `SELECT piece, bytes FROM ${table} ORDER BY piece`;
    let graph;
    let pieces;
    for await (const { piece, bytes } of streamRows(pool, query, PIECES_PER_BATCH)) {
      if (piece === LAYOUT_PIECE) {
        graph = allocateGraph(JSON.parse(bytes));
        pieces = piecesOf(graph);
      } else {
        pieces[piece].set(bytes);
      }
    }
    return graph;
  }

  /** Whether a position lies where there is geodata. */
  async function isCovered([lon, lat]) {
    const { rows } = await pool.query(
      `SELECT ST_Intersects(ST_Transform(coverage, 4326), ST_Point($1, $2, 4326)) AS "isCovered"
       FROM ${schema}.import`,
      [lon, lat],
    );
    return rows[0].isCovered;
  }

  return { saveGraph, readGraphId, loadGraph, isCovered };
}
