import { createPacer } from '@radblatt/shared/pacer.js';
import { decodeLine } from '@radblatt/shared/track/packedGeometry.js';
import { joinChunks, unpackChunk } from './trackChunks.js';

const SUMMARY_COLUMNS = `id, type, origin, region_id, name, length_km, ascent_m, descent_m,
  duration_s, west, south, east, north, sketch, created_at, updated_at`;

function summaryOf(row) {
  return {
    id: row.id,
    type: row.type,
    origin: row.origin,
    regionId: row.region_id,
    name: row.name,
    lengthKm: row.length_km,
    ascentM: row.ascent_m,
    descentM: row.descent_m,
    durationS: row.duration_s,
    bbox: [row.west, row.south, row.east, row.north],
    sketch: JSON.parse(row.sketch),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** The tours of one type, without their descriptions and lines. */
export async function listTours(database, { type }) {
  const rows = await database.all(`SELECT ${SUMMARY_COLUMNS} FROM tours WHERE type = ?`, [type]);
  return rows.map(summaryOf);
}

export async function listAllTours(database) {
  return (await database.all(`SELECT ${SUMMARY_COLUMNS} FROM tours`)).map(summaryOf);
}

/** The tours of one type whose box overlaps `bbox`, newest first, as `{id, regionId}`. */
export function listToursWithin(database, { type, bbox: [west, south, east, north] }) {
  return database.all(
    `SELECT id, region_id AS regionId FROM tours
     WHERE type = ? AND east >= ? AND north >= ? AND west <= ? AND south <= ?
     ORDER BY created_at DESC, id`,
    [type, west, south, east, north],
  );
}

export async function findTour(database, tourId) {
  const row = await database.first(
    `SELECT ${SUMMARY_COLUMNS}, description, descriptions FROM tours WHERE id = ?`,
    [tourId],
  );
  if (!row) return null;
  return {
    ...summaryOf(row),
    description: row.description,
    descriptions: row.descriptions && JSON.parse(row.descriptions),
  };
}

/** Every point of a tour, or null if there is no such tour. */
export async function readTrack(database, tourId) {
  const rows = await database.all(
    'SELECT points FROM tour_chunks WHERE tour_id = ? ORDER BY first_index',
    [tourId],
  );
  const letOthersRun = createPacer();
  const chunks = [];
  for (const row of rows) {
    await letOthersRun();
    chunks.push(unpackChunk(row.points));
  }
  return chunks.length > 0 ? joinChunks(chunks) : null;
}

/** A tour's simplified lines, one for each segment. */
export async function readOutline(database, tourId) {
  const row = await database.first('SELECT polylines FROM tour_outlines WHERE tour_id = ?', [
    tourId,
  ]);
  return row ? JSON.parse(row.polylines).map(decodeLine) : [];
}
