export const companionSchema = [
  `CREATE TABLE itineraries (
    tour_id TEXT PRIMARY KEY,
    is_reversed INTEGER NOT NULL,
    length_m REAL NOT NULL,
    sketch TEXT NOT NULL,
    nights TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  // A catalogue tour is deleted and stored again with each map update, and keeps its days.
  `CREATE TRIGGER itineraries_follow_own_tours AFTER DELETE ON tours WHEN OLD.type = 'own'
   BEGIN DELETE FROM itineraries WHERE tour_id = OLD.id; END`,
];
