// `region` columns hold a catalogue entry as JSON, in the version that was or is being downloaded.
export const regionsSchema = [
  `CREATE TABLE catalogue (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    regions TEXT NOT NULL
  )`,
  `CREATE TABLE region_installs (
    region_id TEXT PRIMARY KEY,
    region TEXT NOT NULL,
    folder_name TEXT NOT NULL,
    downloaded_at INTEGER NOT NULL
  )`,
  `CREATE TABLE region_downloads (
    region_id TEXT PRIMARY KEY,
    region TEXT NOT NULL,
    folder_name TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    done_bytes INTEGER NOT NULL,
    failure TEXT
  )`,
];
