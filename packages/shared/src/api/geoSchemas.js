import { z } from 'zod';

export const lonSchema = z.number().min(-180).max(180);
export const latSchema = z.number().min(-90).max(90);
export const positionSchema = z.tuple([lonSchema, latSchema]);

export const bboxSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .refine(([west, south, east, north]) => west < east && south < north, {
    error: 'must be [west, south, east, north], with west below east and south below north',
  });

const isPoint = point =>
  Array.isArray(point) &&
  Number.isFinite(point[0]) &&
  Number.isFinite(point[1]) &&
  (point[2] === null || Number.isFinite(point[2]));

// One check for the whole line: a schema for each point is too slow on a phone.
export const geometrySchema = z.custom(
  line => Array.isArray(line) && line.every(isPoint),
  'must be a list of [lon, lat, ele]',
);
