import { z } from 'zod';
import { MIN_SEARCH_CHARS } from '../limits.js';
import { latSchema, lonSchema } from './geoSchemas.js';

const MAX_SEARCH_CHARS = 100;

/** An empty `lat=` means that there is no position, not that it lies on the equator. */
const optionalDegrees = schema =>
  z
    .preprocess(
      value => (value === '' ? undefined : value),
      z.coerce.number().pipe(schema).optional(),
    )
    .optional();

export const searchEndpoint = {
  method: 'get',
  path: '/search',
  query: z
    .object({
      q: z.string().trim().min(MIN_SEARCH_CHARS).max(MAX_SEARCH_CHARS),
      lat: optionalDegrees(latSchema),
      lon: optionalDegrees(lonSchema),
    })
    .refine(({ lat, lon }) => lat !== undefined || lon === undefined, {
      path: ['lat'],
      error: 'must be given with lon',
    })
    .refine(({ lat, lon }) => lon !== undefined || lat === undefined, {
      path: ['lon'],
      error: 'must be given with lat',
    }),
  response: z.array(
    z.object({
      name: z.string(),
      type: z.string(),
      lon: z.number(),
      lat: z.number(),
      distanceM: z.number().nullable(),
      near: z.string().nullable(),
    }),
  ),
  timeoutMs: 8000,
};
