import { z } from 'zod';
import { OPEN_MAP_MAX_ZOOM, OPEN_MAP_MIN_ZOOM } from '../limits.js';

const wholeNumber = z
  .string()
  .regex(/^\d{1,7}$/, 'Expected a whole number')
  .transform(Number);

/** A tile of the open map, as a PNG of TILE_SIZE_PX a side. */
export const tileEndpoint = {
  method: 'get',
  path: '/tiles/:z/:x/:y.png',
  params: z
    .object({
      z: wholeNumber.pipe(z.number().min(OPEN_MAP_MIN_ZOOM).max(OPEN_MAP_MAX_ZOOM)),
      x: wholeNumber,
      y: wholeNumber,
    })
    .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom'),
};

/** The path as map libraries take it, with `{z}`, `{x}` and `{y}`. */
export const TILE_PATH_TEMPLATE = tileEndpoint.path.replace(/:(\w)/g, '{$1}');
