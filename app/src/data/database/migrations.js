import { companionSchema } from './schema/companion.js';
import { highlightsSchema } from './schema/highlights.js';
import { plannerSchema } from './schema/planner.js';
import { recordingSchema } from './schema/recording.js';
import { regionsSchema } from './schema/regions.js';
import { toursSchema } from './schema/tours.js';

/**
 * One list of statements for each version of the database. A released entry never changes:
 * a later change is a new entry at the end.
 */
export const MIGRATIONS = [
  [
    ...regionsSchema,
    ...toursSchema,
    ...highlightsSchema,
    ...plannerSchema,
    ...recordingSchema,
    ...companionSchema,
  ],
];
