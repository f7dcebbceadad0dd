import { MAX_TOUR_NAME_CHARS } from '@radblatt/shared/limits.js';
import { z } from 'zod';

/** Each message is the key of the text that the form shows. */
export const tourNameSchema = z
  .string()
  .trim()
  .min(1, 'tours.name.required')
  .max(MAX_TOUR_NAME_CHARS, 'tours.name.tooLong');
