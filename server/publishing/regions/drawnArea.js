/** A region's drawn area is the part of its box that the imported data covers. */

import { tileRange } from '@radblatt/shared/geo/tiles.js';
import { TILE_SIZE_PX } from '@radblatt/shared/limits.js';

const WITH_DRAWN = `
  WITH drawn AS MATERIALIZED (
    SELECT ST_CollectionExtract(ST_Intersection(coverage, box), 3) AS geom, box
    FROM geo.import, ST_Transform(ST_MakeEnvelope($1, $2, $3, $4, 4326), 3857) AS box
  )`;

/**
 * Measures the drawn area of a box, or gives null if no way lies in it. `centre` is the middle
 * of the area or, where its shape leaves that near an edge or outside, the point deepest inside.
 */
export async function findDrawnArea(pool, bbox) {
  const { rows } = await pool.query(
    `${WITH_DRAWN}
     SELECT
       ST_Area(degrees::geography) / 1e6 AS "drawnKm2",
       ST_Area(geom) / ST_Area(box) AS "drawnShare",
       ARRAY[ST_XMin(degrees), ST_YMin(degrees), ST_XMax(degrees), ST_YMax(degrees)]
         ::numeric(9, 6)[]::float[] AS "drawnBbox",
       ARRAY[ST_X(centre), ST_Y(centre)]::numeric(8, 5)[]::float[] AS centre
     FROM drawn,
       ST_Transform(geom, 4326) AS degrees,
       ST_Centroid(geom) AS middle,
       ST_MaximumInscribedCircle(geom) AS deepest,
       ST_Transform(
         CASE WHEN ST_Covers(geom, ST_Buffer(middle, deepest.radius / 2))
           THEN middle ELSE deepest.center END,
         4326
       ) AS centre
     WHERE EXISTS (SELECT FROM geo.ways WHERE kind <> 'ferry' AND ST_Intersects(ways.geom, drawn.geom))`,
    bbox,
  );
  return rows[0] ?? null;
}

/**
 * The tiles of zoom `z` that the drawn area reaches into, as `{z, x, y, outline}`. `outline` is
 * the drawn part as an SVG path in the tile's pixels, or null if all of the tile is drawn.
 */
export async function listDrawnTiles(pool, bbox, z) {
  const { minX, minY, maxX, maxY } = tileRange(bbox, z);
  const { rows } = await pool.query(
    `${WITH_DRAWN}
     SELECT $5::int AS z, x, y,
       CASE WHEN NOT ST_Covers(geom, tile) THEN ST_AsSVG(
         ST_TransScale(
           ST_CollectionExtract(ST_Intersection(geom, tile), 3),
           -ST_XMin(tile), -ST_YMax(tile), scale, scale
         ), 0, 2
       ) END AS outline
     FROM drawn,
       generate_series($6::int, $7::int) AS x,
       generate_series($8::int, $9::int) AS y,
       ST_TileEnvelope($5, x, y) AS tile,
       LATERAL (SELECT ${TILE_SIZE_PX} / (ST_XMax(tile) - ST_XMin(tile)) AS scale) AS pixels
     WHERE ST_Intersects(geom, ST_Expand(tile, -0.01))
     ORDER BY x, y`,
    [...bbox, z, minX, maxX, minY, maxY],
  );
  return rows;
}
