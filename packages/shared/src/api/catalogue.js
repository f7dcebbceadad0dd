import { z } from 'zod';
import { bboxSchema, geometrySchema, positionSchema } from './geoSchemas.js';

// An id becomes part of file names and addresses, on the server and on the phone.
export const regionIdSchema = z
  .string()
  .max(60)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters and digits, joined by hyphens');

const regionSchema = z.object({
  id: regionIdSchema,
  name: z.string(),
  country: z.string().length(2),
  bbox: bboxSchema,
  packageUrl: z.string(),
  packageBytes: z.int(),
  version: z.int(),
  freeOffer: z.boolean(),
  productId: z.string().nullable(),
  dataDate: z.iso.date(),
  // The data may cover only part of the box. These two tell where the map really is.
  drawnBbox: bboxSchema,
  centre: positionSchema,
  // Tours can change while the package, and so its version, stays the same.
  toursHash: z.string(),
});

const tourSchema = z.object({
  id: z.string(),
  regionId: z.string(),
  type: z.enum(['expert', 'signposted']),
  name: z.string(),
  description: z.string(),
  descriptions: z.object({ de: z.string(), en: z.string() }),
  lengthKm: z.number(),
  ascentM: z.int().nullable(),
  descentM: z.int().nullable(),
  geometry: geometrySchema,
  segmentStarts: z.array(z.int()),
});

export const catalogueEndpoint = {
  method: 'get',
  path: '/catalogue',
  query: z.object({ regionIds: z.string().optional() }),
  response: z.object({ regions: z.array(regionSchema), tours: z.array(tourSchema) }),
  timeoutMs: 30_000,
};
