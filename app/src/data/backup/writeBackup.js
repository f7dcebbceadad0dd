import { packGeometry } from '@radblatt/shared/track/packedGeometry.js';
import { listItineraries } from '../companion/itineraryRepository.js';
import { listHighlights } from '../highlights/highlightRepository.js';
import { photoFileOf } from '../highlights/photos.js';
import { readPlanOutline } from '../planner/planRepository.js';
import { findTour, listTours, readTrack } from '../tours/tourQueries.js';
import {
  BACKUP_FORMAT_VERSION,
  HIGHLIGHTS_FILE,
  ITINERARIES_FILE,
  MANIFEST_FILE,
} from './backupFormat.js';
import { withWorkDir } from './withWorkDir.js';

async function tourFileOf(database, id) {
  const { name, description, origin, durationS, createdAt, updatedAt } = await findTour(
    database,
    id,
  );
  const { geometry, segmentStarts, times = null } = await readTrack(database, id);
  const track = { ...packGeometry(geometry), segmentStarts, times };
  const plan = await readPlanOutline(database, id);
  return { id, name, description, origin, durationS, createdAt, updatedAt, track, plan };
}

/** A folder to fill. Each call gives the manifest's entry for the file that it added. */
function createFolder(files, dir) {
  const entryOf = async name => ({ name, sha256: await files.sha256(`${dir}/${name}`) });
  return {
    async addJson(name, value) {
      await files.writeText(`${dir}/${name}`, JSON.stringify(value));
      return entryOf(name);
    },
    async addPhoto(photoPath) {
      await files.copy(photoFileOf(files, photoPath), `${dir}/${photoPath}`);
      return entryOf(photoPath);
    },
  };
}

async function addHighlights({ device: { files }, database }, folder) {
  const highlights = [];
  const photos = [];
  for (const highlight of await listHighlights(database)) {
    const { photoPath } = highlight;
    // One photo that has gone missing must not stand in the way of saving everything else.
    const hasPhoto = photoPath && (await files.exists(photoFileOf(files, photoPath)));
    if (hasPhoto) photos.push(await folder.addPhoto(photoPath));
    highlights.push({ ...highlight, photoPath: hasPhoto ? photoPath : null });
  }
  return { highlights: await folder.addJson(HIGHLIGHTS_FILE, highlights), photos };
}

/** Writes all that the rider has made to `zipPath`, with one tour in memory at a time. */
export function writeBackup(services, zipPath, onProgress) {
  const { device, database } = services;

  return withWorkDir(device.files, 'backup-draft', async dir => {
    await device.files.makeDir(`${dir}/tours`);
    await device.files.makeDir(`${dir}/photos`);
    const folder = createFolder(device.files, dir);

    const ownTours = await listTours(database, { type: 'own' });
    const tours = [];
    for (const { id } of ownTours) {
      const name = `tours/${tours.length + 1}.json`;
      tours.push(await folder.addJson(name, await tourFileOf(database, id)));
      onProgress(tours.length / (ownTours.length + 1));
    }

    await folder.addJson(MANIFEST_FILE, {
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt: Date.now(),
      tours,
      itineraries: await folder.addJson(ITINERARIES_FILE, await listItineraries(database)),
      ...(await addHighlights(services, folder)),
    });
    await device.files.zip(dir, zipPath);
  });
}
