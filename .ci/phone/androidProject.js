import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { APP_DIR } from '../../dev/phone/buildBundle.js';

const inProject = name => path.join(APP_DIR, 'android', name);
const read = name => readFileSync(inProject(name), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const MANIFEST = 'app/src/main/AndroidManifest.xml';
const RESOURCES = 'app/src/main/res';

describe('The Android project', () => {
  for (const script of ['settings.gradle', 'app/build.gradle']) {
    test(`finds every file that ${script} names`, () => {
      const named = captures(read(script), /"(\.\.\/[^"]+)"/g);
      const isMissing = name => !existsSync(inProject(path.join(path.dirname(script), name)));
      assert.notEqual(named.length, 0);
      assert.deepEqual(named.filter(isMissing), []);
    });
  }

  test('has every resource that it refers to', () => {
    const files = readdirSync(inProject(RESOURCES), { recursive: true }).filter(path.extname);
    const xmlFiles = files.filter(file => file.endsWith('.xml'));
    const xml = [MANIFEST, ...xmlFiles.map(file => `${RESOURCES}/${file}`)].map(read).join('');
    const defined = [
      ...files.map(file => file.replace(/(-.*)?\/(\w+)\..*/, '/$2')),
      ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, kind, name]) => `${kind}/${name}`),
      // react-native-config makes a string of each setting.
      ...captures(read('../.env.example'), /^(\w+)=/gm).map(name => `string/${name}`),
    ];
    const missing = captures(xml, /@(\w+\/\w+)/g).filter(name => !defined.includes(name));
    const isFromAppCompat = name => name.includes('/abc_');
    assert.deepEqual(
      missing.filter(name => !isFromAppCompat(name)),
      [],
    );
  });

  test('compiles geolocation against the location services that the map brings', () => {
    const mapsScript = read('../../node_modules/react-native-maps/android/build.gradle');
    const [ours] = captures(read('build.gradle'), /playServicesLocationVersion = "(.+)"/g);
    assert.match(mapsScript, new RegExp(`play-services-location:.*${ours}`));
  });

  test('has the SQLite library patched', () => {
    const library = '../../node_modules/react-native-sqlite-storage/platforms/android';
    assert.doesNotMatch(read(`${library}/build.gradle`), /jcenter/);
  });

  test('has the geolocation library patched to ask for GPS', () => {
    const library = '../../node_modules/react-native-geolocation-service/android/src/main/java';
    const provider = read(`${library}/com/agontuk/RNFusedLocation/LocationManagerProvider.java`);
    assert.match(provider, /QUALITY_HIGH_ACCURACY/);
  });

  test('may record in the background', () => {
    const manifest = read(MANIFEST);
    assert.match(manifest, /permission\.ACCESS_BACKGROUND_LOCATION" \/>/);
    assert.match(manifest, /permission\.FOREGROUND_SERVICE_LOCATION" \/>/);
    assert.match(manifest, /foregroundServiceType="location"/);
  });
});
