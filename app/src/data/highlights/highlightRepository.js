const SELECT_HIGHLIGHTS = `SELECT id, title, note, category, lon, lat, photo_path AS photoPath,
  created_at AS createdAt, updated_at AS updatedAt FROM highlights`;

const WHOLE_WORLD = [-180, -90, 180, 90];
const NO_LIMIT = -1;

/** All highlights, or those within `bbox`, newest first. */
export function listHighlights(database, { bbox = WHOLE_WORLD, limit = NO_LIMIT } = {}) {
  return database.all(
    `${SELECT_HIGHLIGHTS} WHERE lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?
     ORDER BY created_at DESC, id LIMIT ?`,
    [...bbox, limit],
  );
}

export function findHighlight(database, highlightId) {
  return database.first(`${SELECT_HIGHLIGHTS} WHERE id = ?`, [highlightId]);
}

export function saveHighlightStatement(highlight) {
  const { id, title, note, category, lon, lat, photoPath, createdAt, updatedAt } = highlight;
  return [
    `INSERT OR REPLACE INTO highlights
       (id, title, note, category, lon, lat, photo_path, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, title, note, category, lon, lat, photoPath, createdAt, updatedAt],
  ];
}

export function deleteHighlightStatement(highlightId) {
  return ['DELETE FROM highlights WHERE id = ?', [highlightId]];
}
