import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { APP_DIR, buildBundle } from '../../dev/phone/buildBundle.js';
import { licencesOf } from '../../dev/phone/licencesOf.js';

const DEV_DIR = path.join(APP_DIR, '../dev/');
const LICENCES_FILE = path.join(APP_DIR, 'src/screens/Licences/licences.json');
const HERMESC = path.join(
  APP_DIR,
  '../node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

const WHY_NO_HERMESC =
  process.platform === 'linux' && process.arch !== 'x64' && 'hermesc is not built for Linux on Arm';

describe('The bundles', () => {
  const outputDir = mkdtempSync(path.join(tmpdir(), 'radblatt-bundles-'));
  after(() => rmSync(outputDir, { recursive: true }));

  for (const platform of ['android', 'ios']) {
    describe(`The ${platform} release`, () => {
      let bundle;
      before(async () => {
        bundle = await buildBundle({ platform, outputDir });
      });

      test('compiles with Hermes', { skip: WHY_NO_HERMESC }, () => {
        const args = ['-emit-binary', '-O', '-w', '-out', `${bundle.file}.hbc`, bundle.file];
        const { status, stderr } = spawnSync(HERMESC, args, { encoding: 'utf8' });
        assert.equal(status, 0, stderr);
      });

      test('holds nothing from dev/', () => {
        assert.ok(bundle.sources.includes(path.join(APP_DIR, 'index.js')));
        assert.deepEqual(
          bundle.sources.filter(file => file.startsWith(DEV_DIR)),
          [],
        );
      });

      test('shows the licence of each library in it (node dev/generators/licences.js)', () => {
        const shown = JSON.parse(readFileSync(LICENCES_FILE, 'utf8')).map(({ name }) => name);
        const bundled = licencesOf(bundle.sources).map(({ name }) => name);
        assert.deepEqual(
          bundled.filter(name => !shown.includes(name)),
          [],
        );
      });
    });
  }

  test('The dev entry builds, with the fake store in it', async () => {
    const metroConfig = '../dev/phone/metro.config.cjs';
    const { sources } = await buildBundle({ platform: 'android', outputDir, metroConfig });
    assert.ok(sources.includes(path.join(DEV_DIR, 'fakeBilling.js')));
  });
});
