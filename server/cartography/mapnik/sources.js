import pg from 'pg';

const WORLD_EXTENT = '-20037509,-20037509,20037509,20037509';
const TLS_SETTINGS = ['sslmode', 'sslrootcert', 'sslcert', 'sslkey'];

const quote = value => `'${String(value).replace(/['\\]/g, '\\$&')}'`;

/** A source of the rows of a query, in which `!bbox!` stands for the box being drawn. */
function postgisSource(databaseUrl, sql) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const tls = [...new URLSearchParams(databaseUrl.split('?')[1])].filter(([name]) =>
    TLS_SETTINGS.includes(name),
  );
  const options = '-c jit=off -c max_parallel_workers_per_gather=0';
  const settings = [...Object.entries({ host, port, user, options }), ...tls];
  return {
    type: 'postgis',
    // Mapnik has no parameters for most of libpq's settings, but passes this one on as it stands.
    dbname: [quote(database), ...settings.map(([key, value]) => `${key}=${quote(value)}`)].join(
      ' ',
    ),
    ...(password && { password: quote(password) }),
    table: `(${sql}) AS features`,
    geometry_field: 'geom',
    srid: 3857,
    extent: WORLD_EXTENT,
  };
}

/** A source of `features`, each a GeoJSON `geometry` in Mercator metres beside its columns. */
export function inlineSource(features) {
  const toGeoJson = ({ geometry, ...properties }) => ({ type: 'Feature', geometry, properties });
  return {
    type: 'geojson',
    inline: JSON.stringify({ type: 'FeatureCollection', features: features.map(toGeoJson) }),
  };
}

/** The layers, each drawing from the rows of its `sql`. */
export function withPostgisSources(layers, databaseUrl) {
  return layers.map(layer => ({ ...layer, source: postgisSource(databaseUrl, layer.sql) }));
}
