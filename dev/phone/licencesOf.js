import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIR = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function readLicence(packageDir) {
  const read = name => readFileSync(path.join(packageDir, name), 'utf8');
  const { name, license } = JSON.parse(read('package.json'));
  const file = readdirSync(packageDir).find(entry => /^licen[cs]e/i.test(entry));
  // Licence files are wrapped for a terminal. A phone wraps each paragraph itself.
  const paragraphs =
    file &&
    read(file)
      .trim()
      .split(/\n\s*\n/);
  const text = paragraphs?.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
  return { name, licence: license, text: text ?? null };
}

/** The `{name, licence, text}` of each library that these files belong to, by name. */
export function licencesOf(sourceFiles) {
  const packageDirs = new Set(sourceFiles.flatMap(file => file.match(PACKAGE_DIR)?.[0] ?? []));
  const byName = new Map([...packageDirs].map(readLicence).map(entry => [entry.name, entry]));
  return [...byName.keys()].sort().map(name => byName.get(name));
}
