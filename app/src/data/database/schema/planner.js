export const plannerSchema = [
  `CREATE TABLE plan_waypoints (
    tour_id TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    name TEXT,
    leg_mode TEXT,
    point_index INTEGER NOT NULL,
    leg_details TEXT,
    PRIMARY KEY (tour_id, ordinal)
  )`,
];
