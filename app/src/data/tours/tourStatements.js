import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { createPacer } from '@radblatt/shared/pacer.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { encodeLine } from '@radblatt/shared/track/packedGeometry.js';
import { segmentsOf } from '@radblatt/shared/track/segments.js';
import { simplifyLines } from '@radblatt/shared/track/simplify.js';
import { sketchOf } from './sketch.js';
import { packChunk, POINTS_PER_CHUNK } from './trackChunks.js';

// These return statements rather than run them, so that a caller can save a tour together with its
// own rows in one transaction.

const OUTLINE_DETAIL = { toleranceM: 20, maxPoints: 1500 };

function summaryStatement(tour, track) {
  const [west, south, east, north] = bboxOf(track.geometry);
  const row = {
    id: tour.id,
    type: tour.type,
    origin: tour.origin ?? null,
    region_id: tour.regionId,
    name: tour.name,
    description: tour.description ?? '',
    descriptions: tour.descriptions ? JSON.stringify(tour.descriptions) : null,
    length_km: tour.lengthKm,
    ascent_m: tour.ascentM,
    descent_m: tour.descentM,
    duration_s: tour.durationS ?? null,
    west,
    south,
    east,
    north,
    sketch: JSON.stringify(sketchOf(track)),
    created_at: tour.createdAt ?? null,
    updated_at: tour.updatedAt ?? null,
  };
  const columns = Object.keys(row);
  return [
    `INSERT OR REPLACE INTO tours (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  ];
}

function outlineStatement(tourId, track) {
  const lines = segmentsOf(track).filter(segment => segment.length > 1);
  const polylines = simplifyLines(lines, OUTLINE_DETAIL).map(encodeLine);
  return [
    'INSERT OR REPLACE INTO tour_outlines (tour_id, polylines) VALUES (?, ?)',
    [tourId, JSON.stringify(polylines)],
  ];
}

async function saveStatements(tour, track, letOthersRun) {
  await letOthersRun();
  const statements = [summaryStatement(tour, track)];
  await letOthersRun();
  statements.push(outlineStatement(tour.id, track));
  statements.push(['DELETE FROM tour_chunks WHERE tour_id = ?', [tour.id]]);
  for (let firstIndex = 0; firstIndex < track.geometry.length; firstIndex += POINTS_PER_CHUNK) {
    await letOthersRun();
    statements.push([
      'INSERT INTO tour_chunks (tour_id, first_index, points) VALUES (?, ?, ?)',
      [tour.id, firstIndex, packChunk(track, firstIndex)],
    ]);
  }
  return statements;
}

/** Saves a planned, recorded or imported tour, replacing one of the same id. */
export function saveOwnTourStatements({ track, ...fields }) {
  const letOthersRun = createPacer();
  const tour = { ...fields, ...measureTrack(track), type: 'own', regionId: null };
  return saveStatements(tour, track, letOthersRun);
}

/** Stores a region's tours as the catalogue sends them, and deletes those it no longer has. */
export async function replaceRegionToursStatements(regionId, catalogueTours) {
  const letOthersRun = createPacer();
  const statements = removeRegionToursStatements(regionId);
  for (const { geometry, segmentStarts, ...tour } of catalogueTours) {
    const track = { geometry, segmentStarts };
    statements.push(...(await saveStatements({ ...tour, regionId }, track, letOthersRun)));
  }
  return statements;
}

export function removeRegionToursStatements(regionId) {
  return [['DELETE FROM tours WHERE region_id = ?', [regionId]]];
}

export function renameOwnTourStatement(tourId, name, updatedAt) {
  return [
    "UPDATE tours SET name = ?, updated_at = ? WHERE id = ? AND type = 'own'",
    [name, updatedAt, tourId],
  ];
}

export function deleteOwnTourStatement(tourId) {
  return ["DELETE FROM tours WHERE id = ? AND type = 'own'", [tourId]];
}
