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
  `CREATE TRIGGER plan_goes_with_its_tour AFTER DELETE ON tours
   BEGIN DELETE FROM plan_waypoints WHERE tour_id = OLD.id; END`,
  'CREATE TABLE plan_draft (id INTEGER PRIMARY KEY CHECK (id = 1), outline TEXT NOT NULL)',
  'CREATE TABLE plan_draft_legs (id TEXT PRIMARY KEY, leg TEXT NOT NULL)',
];
