import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { GpxRefusal } from '@radblatt/shared/gpx/GpxRefusal.js';
import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { MAX_GPX_BYTES } from '@radblatt/shared/limits.js';
import { ContentError } from './ContentError.js';

/** What the app's GPX reader makes of a file. A refusal becomes a ContentError that names it. */
export async function readGpxFile(file) {
  // One byte past the limit is all that the reader needs to refuse a file.
  const bytes = await buffer(createReadStream(file, { end: MAX_GPX_BYTES })).catch(error => {
    throw new ContentError(`${file} cannot be read (${error.code}).`, { cause: error });
  });
  try {
    return await readGpx(bytes);
  } catch (error) {
    if (!(error instanceof GpxRefusal)) throw error;
    throw new ContentError(`${file}: ${error.message}`, { cause: error });
  }
}
