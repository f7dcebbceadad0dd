import { v4 as uuid } from 'uuid';
import { highlightFieldsSchema } from './highlightFields.js';
import {
  deleteHighlightStatement,
  findHighlight,
  saveHighlightStatement,
} from './highlightRepository.js';
import { highlightsChanged } from './highlightsSlice.js';
import { keepPhoto, photoFileOf, removePhoto } from './photos.js';

/**
 * Saves a new highlight, or the one with this `id`. `photoFile` is the photo that it has, one that
 * was just picked, or null.
 */
export const saveHighlight =
  ({ id = uuid(), lon, lat, photoFile, ...typedFields }) =>
  async (dispatch, _getState, { database, device: { files } }) => {
    const fields = highlightFieldsSchema.parse(typedFields);
    const now = Date.now();
    const before = (await findHighlight(database, id)) ?? { photoPath: null, createdAt: now };
    const isPhotoChanged = photoFile !== photoFileOf(files, before.photoPath);
    const photoPath = isPhotoChanged ? await keepPhoto(files, photoFile) : before.photoPath;

    const highlight = { ...before, ...fields, id, lon, lat, photoPath, updatedAt: now };
    try {
      await database.batch([saveHighlightStatement(highlight)]);
    } catch (error) {
      if (isPhotoChanged) await removePhoto(files, photoPath);
      throw error;
    }
    dispatch(highlightsChanged());
    if (isPhotoChanged) await removePhoto(files, before.photoPath);
  };

export const deleteHighlight =
  highlight =>
  async (dispatch, _getState, { database, device: { files } }) => {
    await database.batch([deleteHighlightStatement(highlight.id)]);
    dispatch(highlightsChanged());
    await removePhoto(files, highlight.photoPath);
  };
