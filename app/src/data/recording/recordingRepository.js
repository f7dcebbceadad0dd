const POINTS_PER_READ = 2000;

export function findUnfinishedRecording(database) {
  return database.first(
    'SELECT id, started_at AS startedAt, elapsed_ms AS elapsedMs FROM recordings LIMIT 1',
  );
}

/** The next stored points from this ordinal on, and none once all have been read. */
export async function readPointsFrom(database, recordingId, ordinal) {
  const rows = await database.all(
    `SELECT time, lon, lat, ele, accuracy_m, speed_ms, starts_segment FROM track_points
     WHERE recording_id = ? AND ordinal >= ? ORDER BY ordinal LIMIT ${POINTS_PER_READ}`,
    [recordingId, ordinal],
  );
  return rows.map(row => ({
    time: row.time,
    position: [row.lon, row.lat, row.ele],
    accuracyM: row.accuracy_m,
    speedMs: row.speed_ms,
    startsSegment: row.starts_segment === 1,
  }));
}

export function saveRecordingStatement({ id, startedAt, elapsedMs }) {
  return [
    'INSERT OR REPLACE INTO recordings (id, started_at, elapsed_ms) VALUES (?, ?, ?)',
    [id, startedAt, elapsedMs],
  ];
}

export function savePointsStatement(recordingId, firstOrdinal, points) {
  return [
    `INSERT OR REPLACE INTO track_points
       (recording_id, ordinal, time, lon, lat, ele, accuracy_m, speed_ms, starts_segment)
     VALUES ${points.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
    points.flatMap((point, index) => [
      recordingId,
      firstOrdinal + index,
      point.time,
      ...point.position,
      point.accuracyM,
      point.speedMs,
      Number(point.startsSegment),
    ]),
  ];
}

export function deleteRecordingStatements(recordingId) {
  return [
    ['DELETE FROM track_points WHERE recording_id = ?', [recordingId]],
    ['DELETE FROM recordings WHERE id = ?', [recordingId]],
  ];
}
