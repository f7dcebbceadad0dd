import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_DIR, reactNative } from '../../dev/phone/buildBundle.js';

function hasNativeCode(library) {
  const files = readdirSync(path.join(APP_DIR, '../node_modules', library));
  return files.some(name => name.endsWith('.podspec'));
}

test('Autolinking finds every native library, for both platforms', async () => {
  const { dependencies } = JSON.parse(readFileSync(path.join(APP_DIR, 'package.json'), 'utf8'));
  const config = JSON.parse(await reactNative('config'));

  const linked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(library => library.name);

  assert.deepEqual(
    linked.sort(),
    Object.keys(dependencies)
      .filter(name => name !== 'react-native' && hasNativeCode(name))
      .sort(),
  );
});
