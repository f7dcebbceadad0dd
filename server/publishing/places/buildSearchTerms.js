import { deriveRows } from '../import/deriveRows.js';
import { searchTermsOf, WELL_KNOWN_IMPORTANCE } from '../../search/searchTerms.js';

/** Builds `search_terms`, with one index for each way in which a search looks places up. */
export async function buildSearchTerms({ pool, schema }) {
  const table = `${schema}.search_terms`;
  await pool.query(`
    CREATE TABLE ${table} (
      term text COLLATE "C", town text COLLATE "C", cell int,
      id int, importance float, country text, lon real, lat real
    )`);
  await deriveRows(pool, {
    from: `SELECT id, folded_names AS "foldedNames", near, importance, country, lon, lat FROM ${schema}.places`,
    into: table,
    derive: searchTermsOf,
  });
  await pool.query(`
    CREATE INDEX ON ${table} (term, town) INCLUDE (id, country);
    CREATE INDEX ON ${table} (town, term) INCLUDE (id, country);
    CREATE INDEX ON ${table} (cell, term) INCLUDE (id, country, lon, lat);
    CREATE INDEX ON ${table} (term) INCLUDE (id, country, lon, lat, importance)
      WHERE importance >= ${WELL_KNOWN_IMPORTANCE}`);
  // Only after a vacuum does PostgreSQL answer from the indexes alone.
  await pool.query(`VACUUM ANALYZE ${table}`);
}
