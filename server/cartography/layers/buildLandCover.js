// The first cover that matches wins.
const TAGS_BY_COVER = {
  water: { natural: ['water'], waterway: ['riverbank'], landuse: ['reservoir'] },
  forest: { landuse: ['forest'], natural: ['wood'] },
  wetland: { natural: ['wetland', 'mud'] },
  scrub: { natural: ['scrub', 'heath'] },
  sand: { natural: ['sand', 'beach', 'dune'] },
  rock: { natural: ['bare_rock', 'scree', 'shingle', 'glacier'], landuse: ['quarry'] },
  orchard: { landuse: ['orchard', 'vineyard'] },
  park: {
    leisure: ['park', 'golf_course'],
    landuse: ['cemetery', 'allotments', 'recreation_ground', 'village_green'],
  },
  settlement: { landuse: ['residential', 'farmyard', 'retail'] },
  industry: { landuse: ['industrial', 'commercial', 'railway'], aeroway: ['apron', 'runway'] },
};

function hasAny(valuesByKey) {
  return Object.entries(valuesByKey)
    .map(([key, values]) => `tags->>'${key}' IN ('${values.join("', '")}')`)
    .join(' OR ');
}

/** Builds `map_cover`: the areas that the maps colour in, lakes and rivers among them. */
export async function buildLandCover({ pool, schema }) {
  const cases = Object.entries(TAGS_BY_COVER).map(
    ([cover, tags]) => `WHEN ${hasAny(tags)} THEN '${cover}'`,
  );
  await pool.query(`
    CREATE TABLE ${schema}.map_cover AS
    SELECT * FROM (
      SELECT osm_id, CASE ${cases.join(' ')} END AS cover, area_m2, geom FROM ${schema}.areas
    ) AS areas
    WHERE cover IS NOT NULL;

    CREATE INDEX ON ${schema}.map_cover USING gist (geom);
    ANALYZE ${schema}.map_cover`);
}
