export const highlightsSchema = [
  `CREATE TABLE highlights (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    note TEXT NOT NULL,
    category TEXT NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    photo_path TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX highlights_by_position ON highlights (lat, lon)',
];
