/** Wraps a query with a point `geom`, adding its `lon` and `lat` to about a metre. */
export function withPosition(query) {
  return `
    SELECT features.*, round(ST_X(spot)::numeric, 5)::float AS lon, round(ST_Y(spot)::numeric, 5)::float AS lat
    FROM (${query}) AS features, ST_Transform(features.geom, 4326) AS spot`;
}

/**
 * A query for the nodes and areas that meet a condition, each as `tags`, `size` and a point. A town
 * that is mapped as both counts once, as its node.
 */
export function featureQuery(schema, condition) {
  return `
    SELECT tags, 0 AS size, geom FROM ${schema}.points WHERE ${condition}
    UNION ALL
    SELECT tags, area_m2, ST_PointOnSurface(geom) FROM ${schema}.areas
    WHERE ${condition} AND NOT (tags ? 'place' AND EXISTS (
      SELECT FROM ${schema}.points
      WHERE points.tags->'place' = areas.tags->'place' AND ST_Intersects(points.geom, areas.geom)
    ))`;
}
