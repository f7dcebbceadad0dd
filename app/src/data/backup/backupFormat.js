// A backup is a zip. Its manifest lists every other file in it with its SHA-256: one JSON file for
// each tour, the highlights, the itineraries and the photos. See docs/backup-format.md.
import { latSchema, lonSchema } from '@radblatt/shared/api/geoSchemas.js';
import { unpackGeometry } from '@radblatt/shared/track/packedGeometry.js';
import { z } from 'zod';
import { highlightFieldsSchema } from '../highlights/highlightFields.js';
import { tourNameSchema } from '../tours/tourName.js';

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE = 'radblatt-backup.json';
export const HIGHLIGHTS_FILE = 'highlights.json';
export const ITINERARIES_FILE = 'itineraries.json';

const photoPathSchema = z.string().regex(/^photos\/[\w-]+\.\w+$/);

const listed = nameSchema => z.object({ name: nameSchema, sha256: z.string() });

export const manifestSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: z.number(),
  tours: z.array(listed(z.string().regex(/^tours\/\d+\.json$/))),
  highlights: listed(z.literal(HIGHLIGHTS_FILE)),
  itineraries: listed(z.literal(ITINERARIES_FILE)),
  photos: z.array(listed(photoPathSchema)),
});

const trackSchema = z
  .object({
    polyline: z.string(),
    heights: z.array(z.number().nullable()),
    segmentStarts: z.array(z.int().nonnegative()),
    times: z.array(z.number().nullable()).nullable(),
  })
  .transform(({ segmentStarts, times, ...packed }) => ({
    geometry: unpackGeometry(packed),
    segmentStarts,
    times,
  }))
  .refine(({ geometry, segmentStarts }) => geometry.length >= 2 && segmentStarts[0] === 0);

const waypointSchema = z.object({
  position: z.tuple([lonSchema, latSchema]),
  name: z.string().nullable(),
  pointIndex: z.int().nonnegative(),
});

const nightSchema = z.object({
  alongM: z.number(),
  bed: z
    .object({
      type: z.enum(['campsite', 'lodging']),
      name: z.string().nullable(),
      offM: z.number(),
    })
    .nullable(),
});

export const tourFileSchema = z.object({
  id: z.string().min(1),
  name: tourNameSchema,
  description: z.string().nullable(),
  origin: z.enum(['planned', 'recorded', 'imported']),
  durationS: z.number().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  track: trackSchema,
  plan: z.object({
    waypoints: z.array(waypointSchema),
    legs: z.array(z.object({ mode: z.string(), details: z.looseObject({}).nullable() })),
  }),
});

export const itinerariesFileSchema = z.array(
  z.object({
    tourId: z.string(),
    isReversed: z.boolean(),
    lengthM: z.number(),
    sketch: z.array(z.tuple([lonSchema, latSchema, z.number().nullable()])),
    nights: z.array(nightSchema),
    updatedAt: z.number(),
  }),
);

export const highlightsFileSchema = z.array(
  highlightFieldsSchema.extend({
    id: z.string().min(1),
    lon: lonSchema,
    lat: latSchema,
    photoPath: photoPathSchema.nullable(),
    createdAt: z.number(),
    updatedAt: z.number(),
  }),
);
