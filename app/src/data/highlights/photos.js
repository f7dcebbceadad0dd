import { v4 as uuid } from 'uuid';

// A `photoPath` is relative to the documents folder, because iOS can move that with an update. A
// `photoFile` is a full path. Either is null where there is no photo.

const PHOTOS_FOLDER = 'photos';

export const photoFileOf = (files, photoPath) => photoPath && `${files.documentsDir}/${photoPath}`;

/** Copies a picked photo into the app's own storage, and returns its `photoPath`. */
export async function keepPhoto(files, photoFile) {
  if (!photoFile) return null;
  const extension = /\.\w+$/.exec(photoFile)?.[0].toLowerCase() ?? '.jpg';
  const photoPath = `${PHOTOS_FOLDER}/${uuid()}${extension}`;
  await files.makeDir(`${files.documentsDir}/${PHOTOS_FOLDER}`);
  await files.copy(photoFile, photoFileOf(files, photoPath));
  return photoPath;
}

export async function removePhoto(files, photoPath) {
  if (photoPath) await files.remove(photoFileOf(files, photoPath));
}
