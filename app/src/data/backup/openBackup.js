import {
  BACKUP_FORMAT_VERSION,
  highlightsFileSchema,
  itinerariesFileSchema,
  MANIFEST_FILE,
  manifestSchema,
  tourFileSchema,
} from './backupFormat.js';
import { BackupRefusal } from './BackupRefusal.js';

const refuseAs = reason => cause => {
  const isExplained = cause instanceof BackupRefusal || cause.isDiskFull;
  throw isExplained ? cause : new BackupRefusal(reason, { cause });
};

async function checkContents(files, dir, onProgress) {
  const unchecked = await files.readJson(`${dir}/${MANIFEST_FILE}`);
  if (unchecked.formatVersion > BACKUP_FORMAT_VERSION) throw new BackupRefusal('newerFormat');
  const { tours, photos, ...manifest } = manifestSchema.parse(unchecked);

  for (const { name, sha256 } of [manifest.highlights, manifest.itineraries, ...tours, ...photos]) {
    if ((await files.sha256(`${dir}/${name}`)) !== sha256) throw new BackupRefusal('damaged');
  }

  const read = async ({ name }, schema) => schema.parse(await files.readJson(`${dir}/${name}`));
  const highlights = await read(manifest.highlights, highlightsFileSchema);
  const photoNames = new Set(photos.map(({ name }) => name));
  if (highlights.some(({ photoPath }) => photoPath && !photoNames.has(photoPath))) {
    throw new BackupRefusal('damaged');
  }

  // Years of tours do not fit into memory, so each is read here to check it and again to store it.
  const checkedTours = [];
  for (const entry of tours) {
    const { id, updatedAt } = await read(entry, tourFileSchema);
    checkedTours.push({ id, updatedAt, read: () => read(entry, tourFileSchema) });
    onProgress(checkedTours.length / tours.length);
  }

  const itineraries = await read(manifest.itineraries, itinerariesFileSchema);
  return { dir, tours: checkedTours, highlights, itineraries };
}

/** Unpacks a backup into `dir` and checks every part of it, or throws a BackupRefusal. */
export async function openBackup(files, { zipPath, dir }, onProgress) {
  await files.unzip(zipPath, dir).catch(refuseAs('notABackup'));
  if (!(await files.exists(`${dir}/${MANIFEST_FILE}`))) throw new BackupRefusal('notABackup');
  return checkContents(files, dir, onProgress).catch(refuseAs('damaged'));
}
