const IS_IN_BBOX = 'geom && ST_Transform(ST_MakeEnvelope($1, $2, $3, $4, 4326), 3857)';

/** The places in a box, without streets, the most important first. */
export async function readRegionPlaces(pool, bbox) {
  const { rows } = await pool.query(
    `SELECT name, type, near, importance, lon, lat FROM geo.places
     WHERE ${IS_IN_BBOX} AND type <> 'street' ORDER BY importance DESC, lon, lat, name, type`,
    bbox,
  );
  return rows;
}

export async function readRegionServices(pool, bbox) {
  const { rows } = await pool.query(
    `SELECT type, name, opening_hours AS "openingHours", lon, lat FROM geo.services
     WHERE ${IS_IN_BBOX} ORDER BY lon, lat, type, name`,
    bbox,
  );
  return rows;
}
