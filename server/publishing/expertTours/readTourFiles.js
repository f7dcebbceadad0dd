import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { positionSchema } from '@radblatt/shared/api/geoSchemas.js';
import { MAX_TOUR_NAME_CHARS } from '@radblatt/shared/limits.js';
import { z } from 'zod';
import { ContentError } from '../ContentError.js';
import { readEditorsFile } from '../readEditorsFile.js';

const textSchema = z.string().trim().min(1, 'must not be empty');

const tourSchema = z
  .strictObject({
    name: textSchema.max(MAX_TOUR_NAME_CHARS),
    description: z.strictObject({ de: textSchema, en: textSchema }),
    stops: z
      .array(z.strictObject({ name: textSchema, position: positionSchema }))
      .min(2, 'needs a start and a finish')
      .optional(),
    gpx: textSchema.optional(),
    isRidden: z.boolean().optional(),
  })
  .refine(tour => Boolean(tour.stops) !== Boolean(tour.gpx), 'needs either "stops" or "gpx"');

// macOS leaves a hidden "._name.json" beside each file that it copies to another system.
const isTourFile = name => /\.json$/i.test(name) && !path.basename(name).startsWith('.');

/** Every `tours/<region id>/<slug>.json`, checked, with its `file`, `regionId` and `slug`. */
export async function readTourFiles(contentDir, regionIds) {
  const toursDir = path.join(contentDir, 'tours');
  if (!existsSync(toursDir)) return [];

  const tours = [];
  const names = await readdir(toursDir, { recursive: true });
  for (const name of names.filter(isTourFile).sort()) {
    const file = path.join(toursDir, name);
    const { dir: regionId, name: slug } = path.parse(name);
    if (!regionIds.includes(regionId)) {
      throw new ContentError(`${file} must be in a folder named by an id from regions.json.`);
    }
    tours.push({
      file,
      regionId,
      slug: slug.normalize(),
      ...(await readEditorsFile(file, tourSchema)),
    });
  }
  return tours;
}
