import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { GpxRefusal } from '@radblatt/shared/gpx/GpxRefusal.js';
import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { MAX_GPX_BYTES, MAX_TOUR_NAME_CHARS } from '@radblatt/shared/limits.js';
import { durationOf } from '@radblatt/shared/track/duration.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { v4 as uuid } from 'uuid';
import { pathOfFileUri } from '../../device/fileUri.js';
import { clipText } from '../clipText.js';
import { listHighlights, saveHighlightStatement } from '../highlights/highlightRepository.js';
import { highlightsChanged } from '../highlights/highlightsSlice.js';
import { waypointHighlights } from '../highlights/waypointHighlights.js';
import { tourNameSchema } from './tourName.js';
import { toursChanged } from './toursSlice.js';
import { saveOwnTourStatements } from './tourStatements.js';

const MAX_DESCRIPTION_CHARS = 10_000;

/** Android's content:// URIs end in an id, which is no name. */
function nameOfFile({ uri, name }) {
  const fileName = name ?? (uri.startsWith('file:') ? pathOfFileUri(uri).split('/').at(-1) : '');
  return fileName
    .replace(/(\.gpx|\.xml|\.txt)+$/i, '')
    .replaceAll('_', ' ')
    .trim();
}

function refuseIfTooLarge(sizeBytes) {
  if (sizeBytes > MAX_GPX_BYTES) throw new GpxRefusal('tooManyBytes');
}

/** Reads a file, `{uri, name, sizeBytes}` as far as they are known, for the preview. Saves nothing. */
export const openGpxFile =
  (file, onProgress) =>
  async (_dispatch, _getState, { device: { files, pickers }, i18n }) => {
    refuseIfTooLarge(file.sizeBytes);
    const bytes = await pickers.withLocalCopy(file.uri, async path => {
      refuseIfTooLarge(await files.sizeOf(path));
      return files.readBytes(path);
    });

    const gpx = await readGpx(bytes, { onProgress });
    const name = gpx.name || nameOfFile(file) || i18n.t('tours.kinds.imported');
    return {
      ...gpx,
      measures: { ...measureTrack(gpx.track), bbox: bboxOf(gpx.track.geometry) },
      name: clipText(name, MAX_TOUR_NAME_CHARS),
      description: clipText(gpx.description, MAX_DESCRIPTION_CHARS),
    };
  };

/** Saves the tour and, as highlights, the waypoints that it is given. Returns the tour's id. */
export const saveImportedTour =
  ({ name, description, track, waypoints }) =>
  async (dispatch, _getState, { database, i18n }) => {
    const now = Date.now();
    const newRecord = () => ({ id: uuid(), createdAt: now, updatedAt: now });
    const tour = { ...newRecord(), name: tourNameSchema.parse(name), description, track };
    const highlights = waypointHighlights(waypoints, {
      existing: waypoints.length > 0 ? await listHighlights(database) : [],
      untitled: i18n.t('tours.import.waypoint'),
    });

    await database.batch([
      ...(await saveOwnTourStatements({
        ...tour,
        origin: 'imported',
        durationS: durationOf(track),
      })),
      ...highlights.map(fields =>
        saveHighlightStatement({ ...newRecord(), ...fields, photoPath: null }),
      ),
    ]);
    dispatch(toursChanged());
    dispatch(highlightsChanged());
    return tour.id;
  };
