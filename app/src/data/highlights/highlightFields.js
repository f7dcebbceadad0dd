import { MAX_HIGHLIGHT_NOTE_CHARS, MAX_HIGHLIGHT_TITLE_CHARS } from '@radblatt/shared/limits.js';
import { z } from 'zod';

export const HIGHLIGHT_CATEGORIES = ['view', 'cafe', 'campsite', 'repair', 'other'];

/** What the rider types. Each message is the key of the text that the form shows. */
export const highlightFieldsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'highlights.errors.titleMissing')
    .max(MAX_HIGHLIGHT_TITLE_CHARS, 'highlights.errors.titleTooLong'),
  note: z.string().trim().max(MAX_HIGHLIGHT_NOTE_CHARS, 'highlights.errors.noteTooLong'),
  category: z.enum(HIGHLIGHT_CATEGORIES),
});
