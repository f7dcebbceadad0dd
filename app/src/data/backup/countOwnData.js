/** How many `tours`, `highlights` and `photos` a backup would hold. */
export function countOwnData(database) {
  return database.first(
    `SELECT (SELECT COUNT(*) FROM tours WHERE type = 'own') AS tours,
            COUNT(*) AS highlights,
            COUNT(photo_path) AS photos
     FROM highlights`,
  );
}
