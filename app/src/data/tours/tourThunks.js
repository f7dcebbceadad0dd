import { writeGpx } from '@radblatt/shared/gpx/writeGpx.js';
import { gpxFileName } from './gpxFileName.js';
import { tourNameSchema } from './tourName.js';
import { tourDeleted, toursChanged } from './toursSlice.js';
import { deleteOwnTourStatement, renameOwnTourStatement } from './tourStatements.js';

export const renameTour =
  (tourId, name) =>
  async (dispatch, _getState, { database }) => {
    await database.batch([renameOwnTourStatement(tourId, tourNameSchema.parse(name), Date.now())]);
    dispatch(toursChanged());
  };

export const deleteTour =
  tourId =>
  async (dispatch, _getState, { database }) => {
    await database.batch([deleteOwnTourStatement(tourId)]);
    dispatch(tourDeleted(tourId));
  };

/** Opens the share sheet with `{name, description, track}` as a GPX file. */
export const shareAsGpx =
  tour =>
  async (_dispatch, _getState, { device: { files, sharing } }) => {
    // The other app may read the file long after the sheet has closed, so it stays until the next
    // export.
    const folder = `${files.cacheDir}/gpx-export`;
    await files.remove(folder);
    await files.makeDir(folder);

    const path = `${folder}/${gpxFileName(tour.name)}`;
    for (const piece of writeGpx(tour)) await files.appendText(path, piece);
    await sharing.shareFile({ path, mimeType: 'application/gpx+xml' });
  };
