// Lists read only `tours`. The map reads `tour_outlines`, and a tour's points lie in `tour_chunks`,
// since Android cannot read back a row of more than 2 MB.
export const toursSchema = [
  `CREATE TABLE tours (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    origin TEXT,
    region_id TEXT,
    name TEXT NOT NULL,
    length_km REAL NOT NULL,
    ascent_m INTEGER,
    descent_m INTEGER,
    duration_s INTEGER,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    created_at INTEGER,
    updated_at INTEGER,
    sketch TEXT NOT NULL,
    description TEXT NOT NULL,
    descriptions TEXT
  )`,
  'CREATE INDEX tours_by_region ON tours (region_id)',
  `CREATE TABLE tour_outlines (
    tour_id TEXT PRIMARY KEY NOT NULL,
    polylines TEXT NOT NULL
  )`,
  `CREATE TABLE tour_chunks (
    tour_id TEXT NOT NULL,
    first_index INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (tour_id, first_index)
  )`,
  `CREATE TRIGGER delete_tour_geometry AFTER DELETE ON tours BEGIN
    DELETE FROM tour_outlines WHERE tour_id = OLD.id;
    DELETE FROM tour_chunks WHERE tour_id = OLD.id;
  END`,
];
