import { z } from 'zod';
import { geometrySchema, positionSchema } from './geoSchemas.js';

export const routeEndpoint = {
  method: 'post',
  path: '/route',
  body: z.object({ from: positionSchema, to: positionSchema }),
  response: z.object({
    geometry: geometrySchema,
    lengthKm: z.number(),
    ascentM: z.int().nullable(),
    descentM: z.int().nullable(),
    surfaceKm: z.record(z.enum(['paved', 'firm', 'rough', 'unknown']), z.number()),
    trafficKm: z.record(z.enum(['carFree', 'light', 'moderate', 'heavy']), z.number()),
    signpostedShare: z.number(),
    warnings: z.array(
      z.object({
        kind: z.enum(['steps', 'pushing', 'ferry']),
        startKm: z.number(),
        lengthKm: z.number(),
        position: positionSchema,
      }),
    ),
  }),
  timeoutMs: 10_000,
};
