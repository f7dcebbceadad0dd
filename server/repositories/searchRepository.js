import { queryGeodata } from '../database/queryGeodata.js';
import { cellsAround, WELL_KNOWN_IMPORTANCE } from '../search/searchTerms.js';

// Every look-up reads a short range of one index, so a search is as quick on a country as on a
// district. Terms hold only letters and digits, which all sort before "~".
const startsWith = (column, prefix) => `${column} >= ${prefix} AND ${column} < ${prefix} || '~'`;
const terms = condition =>
  `SELECT id FROM geo.search_terms WHERE country = ANY($1) AND ${condition}`;
const placesAmong = ids => `
  SELECT id, name, type, lon, lat, near, importance, folded_names AS "foldedNames"
  FROM geo.places WHERE id = ANY(ARRAY(${ids}))`;

const MATCHES = terms(startsWith('term', 'prefix'));
const WELL_KNOWN_MATCHES = `${MATCHES} AND importance >= ${WELL_KNOWN_IMPORTANCE}`;
const NEAREST_FIRST = 'ORDER BY ((lon - $4::float) * cosd($5::float)) ^ 2 + (lat - $5) ^ 2';

const BY_NAME = placesAmong(`
  SELECT id FROM unnest($2::text[]) AS prefix, LATERAL (
    (${MATCHES} ORDER BY term LIMIT $6)
    UNION ALL (${WELL_KNOWN_MATCHES} ORDER BY importance DESC LIMIT $6)
    UNION ALL (${WELL_KNOWN_MATCHES} ${NEAREST_FIRST} LIMIT $6)
    UNION ALL (${MATCHES} AND cell = ANY($3) ${NEAREST_FIRST} LIMIT $6)
    UNION ALL (${terms('term = prefix AND cell = ANY($3)')} ${NEAREST_FIRST} LIMIT $6)
  ) AS found`);

const BY_NAME_AND_TOWN = placesAmong(`
  SELECT id FROM unnest($2::text[], $3::text[]) AS typed (head, tail), LATERAL (
    (${terms(`term = head AND ${startsWith('town', 'tail')}`)} ORDER BY town LIMIT $4)
    UNION ALL (${terms(`town = head AND ${startsWith('term', 'tail')}`)} ORDER BY term LIMIT $4)
    UNION ALL (${terms(`town = tail AND ${startsWith('term', 'head')}`)} ORDER BY term LIMIT $4)
  ) AS found`);

const KNOWN_PREFIXES = `
  SELECT prefix FROM unnest($1::text[]) AS prefix, LATERAL (
    SELECT FROM geo.search_terms WHERE ${startsWith('term', 'prefix')} ORDER BY term LIMIT 1
  ) AS found`;

/** Finds candidates for a search. Ranking them is the service's job. */
export function createSearchRepository(pool) {
  const select = (name, text, values) => queryGeodata(pool, { name, text, values });

  return {
    /** For each prefix, up to `limit` each of the closest spellings, best known and nearest. */
    findByName({ prefixes, countries, position, limit }) {
      const cells = position ? cellsAround(position) : [];
      const [lon, lat] = position ?? [];
      return select('search by name', BY_NAME, [countries, prefixes, cells, lon, lat, limit]);
    },

    /** Places whose name is one half of a `{head, tail}` pair, and whose town is the other. */
    findByNameAndTown({ pairs, countries, limit }) {
      const [heads, tails] = [pairs.map(pair => pair.head), pairs.map(pair => pair.tail)];
      return select('search by town', BY_NAME_AND_TOWN, [countries, heads, tails, limit]);
    },

    /** Those of the prefixes with which some name starts. */
    async keepKnownPrefixes(prefixes) {
      const rows = await select('search prefixes', KNOWN_PREFIXES, [prefixes]);
      return rows.map(row => row.prefix);
    },
  };
}
