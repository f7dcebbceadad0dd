// Only an unfinished ride is here. Saving turns it into a tour with the same id.
export const recordingSchema = [
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    elapsed_ms INTEGER NOT NULL
  )`,
  `CREATE TABLE track_points (
    recording_id TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    time INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    ele REAL,
    accuracy_m REAL NOT NULL,
    speed_ms REAL,
    starts_segment INTEGER NOT NULL,
    PRIMARY KEY (recording_id, ordinal)
  ) WITHOUT ROWID`,
];
