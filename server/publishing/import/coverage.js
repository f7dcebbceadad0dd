import { tilesUnder } from '../terrain/terrainTile.js';

// An extract's box says little, since most follow a border. So the covered land is found from the
// data itself: the cells of a grid that hold a way or a landmark, with the gaps between them closed.
const CELLS_PER_DEGREE = 100;
const GAP_RADIUS_CELLS = 2;
// Larger than any empty moor or firing range, and smaller than Berlin, which Brandenburg leaves out.
const MAX_HOLE_CELLS = 600;

const LARGE_LAKE_M2 = 1e6;
const OFFSHORE_MERCATOR_M = 40_000;
// Dunes and salt marshes have no ways, and would be left as a gap between the land and the sea.
const SHORE_MERCATOR_M = 3000;

const occupiedCells = schema => `
  SELECT DISTINCT floor(ST_X(spot) * ${CELLS_PER_DEGREE}) AS x, floor(ST_Y(spot) * ${CELLS_PER_DEGREE}) AS y
  FROM (
    SELECT (ST_DumpPoints(ST_Segmentize(ST_Simplify(geom, 500, true), 1000))).geom
    FROM ${schema}.ways WHERE kind <> 'ferry'
    UNION ALL
    SELECT geom FROM ${schema}.points WHERE tags ?| ARRAY['place', 'natural']
  ) AS features, ST_Transform(geom, 4326) AS spot`;

/**
 * Builds `land`, one row with the land that the data covers, in degrees, and returns its box, or
 * null if there is none. It stays within `cutBoxes`, since ways run on past an extract's cut. An
 * extract whose box is null is taken to be the pieces of land with a way that touches no box.
 */
export async function findLand({ pool, schema, cutBoxes }) {
  await pool.query(`CREATE TABLE ${schema}.land (geom geometry(MultiPolygon, 4326))`);
  const { rows } = await pool.query(
    `WITH cells AS (${occupiedCells(schema)}),
     strips AS (
       SELECT ST_MakeEnvelope(min(x), y, max(x) + 1, y + 1, 4326) AS geom
       FROM (SELECT x, y, x - row_number() OVER (PARTITION BY y ORDER BY x) AS strip FROM cells) AS numbered
       GROUP BY y, strip
     ),
     closed AS (
       SELECT ST_Buffer(ST_Buffer(ST_Union(geom), $1::int, 'join=mitre'), -$1::int, 'join=mitre') AS geom
       FROM strips
     ),
     small_holes AS (
       SELECT ring.geom FROM closed, ST_Dump(closed.geom) AS part, ST_DumpRings(part.geom) AS ring
       WHERE ring.path[1] > 0 AND ST_Area(ring.geom) <= $2
     ),
     whole AS (
       SELECT ST_Scale(ST_Union(geom), $3::float, $3::float) AS geom
       FROM (TABLE closed UNION ALL TABLE small_holes) AS pieces
     ),
     boxes AS (
       SELECT ST_Union(ST_MakeEnvelope(box[0]::float, box[1]::float, box[2]::float, box[3]::float, 4326)) AS geom
       FROM jsonb_array_elements($4) AS box
     ),
     boxless AS (
       SELECT piece.geom FROM whole, ST_Dump(whole.geom) AS piece, boxes
       WHERE $5 AND EXISTS (
         SELECT FROM ${schema}.ways
         WHERE ST_Intersects(ways.geom, ST_Transform(piece.geom, 3857))
           AND ST_Intersects(ways.geom, ST_Transform(boxes.geom, 3857)) IS NOT TRUE
       )
     ),
     cut AS (SELECT ST_Union(geom) AS geom FROM (TABLE boxes UNION ALL TABLE boxless) AS extents)
     INSERT INTO ${schema}.land
     SELECT ST_Multi(ST_CollectionExtract(ST_Intersection(whole.geom, cut.geom, 1e-7), 3))
     FROM whole, cut WHERE ST_Intersects(whole.geom, cut.geom)
     RETURNING ARRAY[ST_XMin(geom), ST_YMin(geom), ST_XMax(geom), ST_YMax(geom)] AS bbox`,
    [
      GAP_RADIUS_CELLS,
      MAX_HOLE_CELLS,
      1 / CELLS_PER_DEGREE,
      JSON.stringify(cutBoxes.filter(Boolean)),
      cutBoxes.includes(null),
    ],
  );
  return rows[0]?.bbox ?? null;
}

/** The terrain tiles under a box, each with whether it `hasLand` that the data covers. */
export async function findTerrainTiles({ pool, schema, bbox }) {
  const tiles = [];
  for (const { name, west, south } of tilesUnder(bbox)) {
    const { rows } = await pool.query(
      `SELECT ST_Intersects(geom, tile) AND NOT ST_Touches(geom, tile) AS "hasLand"
       FROM ${schema}.land, ST_MakeEnvelope($1, $2, $3, $4, 4326) AS tile`,
      [west, south, west + 1, south + 1],
    );
    tiles.push({ name, ...rows[0] });
  }
  return tiles;
}

/** Where there is a map to draw: the land, the lakes on its edge, its shore and the sea off it. */
export async function findCoverage({ pool, schema }) {
  const { rows } = await pool.query(
    `WITH dry AS (SELECT ST_Transform(geom, 3857) AS geom FROM ${schema}.land),
     lakes AS (
       SELECT areas.geom FROM ${schema}.areas, dry
       WHERE tags->>'natural' = 'water' AND coalesce(tags->>'water', 'lake') IN ('lake', 'reservoir')
         AND area_m2 >= $1 AND ST_Overlaps(areas.geom, dry.geom)
     ),
     offshore AS MATERIALIZED (
       SELECT ST_Buffer(ST_SimplifyPreserveTopology(geom, $2::float / 10), $2) AS geom FROM dry
     ),
     coastal_sea AS (
       SELECT ST_Intersection(sea.geom, offshore.geom) AS geom
       FROM ${schema}.sea JOIN offshore ON ST_Intersects(sea.geom, offshore.geom)
     ),
     near_sea AS (SELECT ST_Union(ST_Expand(geom, $3::float)) AS geom FROM coastal_sea),
     shore AS (
       SELECT ST_Intersection(near_sea.geom, ST_Buffer(dry.geom, $3::float, 'join=mitre')) AS geom
       FROM near_sea, dry WHERE near_sea.geom IS NOT NULL
     )
     SELECT ST_Multi(ST_CollectionExtract(ST_Union(geom), 3)) AS coverage
     FROM (TABLE dry UNION ALL TABLE lakes UNION ALL TABLE shore UNION ALL TABLE coastal_sea) AS pieces`,
    [LARGE_LAKE_M2, OFFSHORE_MERCATOR_M, SHORE_MERCATOR_M],
  );
  return rows[0].coverage;
}
