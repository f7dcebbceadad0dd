import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIR = fileURLToPath(new URL('../../app', import.meta.url));

/** Runs React Native's command line in app/, and gives what it prints. */
export async function reactNative(...args) {
  const { stdout } = await promisify(execFile)('npx', ['react-native', ...args], { cwd: APP_DIR });
  return stdout;
}

/** Builds a bundle as a release build does, and gives its file and the files that went into it. */
export async function buildBundle({ platform, outputDir, metroConfig = 'metro.config.cjs' }) {
  const file = path.join(outputDir, `${platform}.bundle`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    `--config=${path.join(APP_DIR, metroConfig)}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  return { file, sources };
}
