import { z } from 'zod';
import { MIN_SEARCH_CHARS } from '../limits.js';

export const searchEndpoint = {
  method: 'get',
  path: '/search',
  query: z.object({
    q: z.string().trim().min(MIN_SEARCH_CHARS).max(100),
    lat: z.coerce.number().min(-90).max(90).optional(),
    lon: z.coerce.number().min(-180).max(180).optional(),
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
