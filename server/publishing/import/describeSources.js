import { existsSync } from 'node:fs';
import { z } from 'zod';
import { ContentError } from '../ContentError.js';
import { readExtractHeader } from './readExtractHeader.js';

/**
 * Checks an import's inputs before the slow work starts. Returns the box that each extract was cut
 * to, or null, and the data's date: the editor's, or else that of the oldest extract.
 */
export async function describeSources({ files, terrainDir, waterFile, dataDate, report }) {
  for (const path of [terrainDir, waterFile]) {
    if (path && !existsSync(path)) throw new ContentError(`${path} does not exist.`);
  }
  if (dataDate && !z.iso.date().safeParse(dataDate).success) {
    throw new ContentError(`"${dataDate}" is not a date. Write it like 2026-05-31.`);
  }

  const headers = [];
  for (const file of files) {
    const header = await readExtractHeader(file);
    if (!header.isDated && !dataDate) {
      report(`${file} names no date, so the file's own stands in. --date sets another.`);
    }
    headers.push(header);
  }
  return {
    cutBoxes: headers.map(header => header.bbox),
    dataDate: dataDate ?? headers.map(header => header.dataDate).sort()[0],
  };
}
