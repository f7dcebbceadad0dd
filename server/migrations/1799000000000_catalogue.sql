-- Up Migration

-- The geodata has no migrations: each import builds the schema `geo` anew.
CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE packages (
  region_id text NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  sha256 text NOT NULL,
  bytes integer NOT NULL,
  format_version integer NOT NULL,
  parts jsonb NOT NULL,
  data_date date NOT NULL,
  centre double precision[] NOT NULL,
  drawn_bbox double precision[] NOT NULL,
  drawn_km2 double precision NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (region_id, version)
);

CREATE TABLE regions (
  id text PRIMARY KEY,
  name text NOT NULL,
  country text NOT NULL,
  bbox double precision[] NOT NULL,
  free_offer boolean NOT NULL,
  product_id text CHECK (free_offer OR product_id IS NOT NULL),
  version integer NOT NULL,
  -- Tells the app, and the catalogue's ETag, that the tours changed, without reading them.
  tours_sha256 text NOT NULL,
  FOREIGN KEY (id, version) REFERENCES packages (region_id, version)
);

-- Tours are only ever read whole, so each is kept as the JSON that the catalogue sends.
CREATE TABLE tours (
  id text PRIMARY KEY,
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  tour json NOT NULL
);

CREATE INDEX ON tours (region_id);

-- Down Migration

DROP TABLE tours, regions, packages;
