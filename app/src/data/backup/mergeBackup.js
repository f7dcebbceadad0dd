import { listItineraries, saveItineraryStatement } from '../companion/itineraryRepository.js';
import { listHighlights, saveHighlightStatement } from '../highlights/highlightRepository.js';
import { photoFileOf, removePhoto } from '../highlights/photos.js';
import { savePlanStatements } from '../planner/planRepository.js';
import { listTours } from '../tours/tourQueries.js';
import { saveOwnTourStatements } from '../tours/tourStatements.js';

/** The entries that the phone lacks or has in an older edit, each with the one it `replaces`. */
function newerThan(present, incoming, key = 'id') {
  const presentByKey = new Map(present.map(entry => [entry[key], entry]));
  return incoming
    .map(entry => ({ entry, replaces: presentByKey.get(entry[key]) }))
    .filter(({ entry, replaces }) => !replaces || entry.updatedAt > replaces.updatedAt);
}

async function mergeTours({ database }, { tours }, onProgress) {
  const changes = newerThan(await listTours(database, { type: 'own' }), tours);
  for (const [index, { entry }] of changes.entries()) {
    const { plan, ...tour } = await entry.read();
    await database.batch([
      ...(await saveOwnTourStatements(tour)),
      ...savePlanStatements(tour.id, plan),
    ]);
    onProgress((index + 1) / changes.length);
  }
  return changes;
}

async function mergeHighlights({ device: { files }, database }, { dir, highlights }) {
  const changes = newerThan(await listHighlights(database), highlights);
  const photoChanges = changes.filter(
    ({ entry, replaces }) => entry.photoPath !== (replaces?.photoPath ?? null),
  );

  // A new photo comes before its row and an old one goes after it, so no row ever lacks its photo.
  await files.makeDir(photoFileOf(files, 'photos'));
  for (const { entry } of photoChanges.filter(change => change.entry.photoPath)) {
    await files.move(`${dir}/${entry.photoPath}`, photoFileOf(files, entry.photoPath));
  }
  await database.batch(changes.map(({ entry }) => saveHighlightStatement(entry)));
  for (const { replaces } of photoChanges) await removePhoto(files, replaces?.photoPath);
  return changes;
}

async function mergeItineraries({ database }, { itineraries }) {
  const changes = newerThan(await listItineraries(database), itineraries, 'tourId');
  await database.batch(changes.map(({ entry }) => saveItineraryStatement(entry)));
}

/**
 * Adds what the phone lacks and takes the newer of two edits. Each tour is stored whole or not at
 * all, so after an interruption the same file brings the rest.
 */
export async function mergeBackup(services, backup, onProgress) {
  const changes = [
    ...(await mergeTours(services, backup, onProgress)),
    ...(await mergeHighlights(services, backup)),
  ];
  await mergeItineraries(services, backup);

  const updated = changes.filter(({ replaces }) => replaces).length;
  const kept = backup.tours.length + backup.highlights.length - changes.length;
  return { added: changes.length - updated, updated, kept };
}
