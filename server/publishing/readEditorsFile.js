import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import JSON5 from 'json5';
import { z } from 'zod';
import { ContentError } from './ContentError.js';

const lineAt = (text, position) => text.slice(0, position).split('\n').length;

async function readText(file) {
  const bytes = await readFile(file).catch(error => {
    const reason = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new ContentError(`${file} ${reason}.`, { cause: error });
  });
  const text = legacyHookDecode(bytes);
  const unreadableAt = text.indexOf('\uFFFD');
  if (unreadableAt >= 0) {
    const line = lineAt(text, unreadableAt);
    throw new ContentError(`${file}: line ${line} has an unreadable letter. Save it as UTF-8.`);
  }
  return text.normalize();
}

// Unlike JSON.parse, JSON5 names the line of every slip, and takes a comma after the last entry.
function parseJson(text, file) {
  try {
    return JSON5.parse(text);
  } catch (error) {
    const place = `line ${error.lineNumber}, column ${error.columnNumber}`;
    throw new ContentError(`${file} is not valid JSON at ${place}.`, { cause: error });
  }
}

// "[57].bbox" alone would leave the editor counting entries.
function describeField(path, content) {
  const id = content?.[path[0]]?.id;
  const field = z.core.toDotPath(path) || 'the whole file';
  return typeof id === 'string' ? `${field} (${id})` : field;
}

/** Reads a JSON file that an editor wrote. Each mistake is reported with its file and field. */
export async function readEditorsFile(file, schema) {
  const content = parseJson(await readText(file), file);
  const { data, error } = schema.safeParse(content, {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (!error) return data;

  const mistakes = error.issues.map(
    ({ path, message }) => `${file}: ${describeField(path, content)}: ${message}`,
  );
  throw new ContentError(mistakes.join('\n'));
}
