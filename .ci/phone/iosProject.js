import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import { APP_DIR } from '../../dev/phone/buildBundle.js';

const inProject = name => path.join(APP_DIR, 'ios', name);
const read = name => readFileSync(inProject(name), 'utf8');

describe('The iOS project', () => {
  const project = xcode.project(inProject('Radblatt.xcodeproj/project.pbxproj')).parseSync();
  const info = plist.parse(read('Radblatt/Info.plist'));

  test('finds every file that it names', () => {
    const paths = Object.values(project.pbxFileReferenceSection()).map(file => file.path ?? '');
    const isMissing = name => name.startsWith('Radblatt/') && !existsSync(inProject(name));
    assert.deepEqual(paths.filter(isMissing), []);
  });

  test('compiles every source file', () => {
    const { files } = project.pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid);
    const onDisk = readdirSync(inProject('Radblatt'), { recursive: true })
      .filter(name => /\.(swift|m)$/.test(name))
      .map(name => `${path.basename(name)} in Sources`);
    assert.deepEqual(files.map(file => file.comment).sort(), onDisk.sort());
  });

  test('targets the iOS version that the Podfile names', () => {
    const [, podfileVersion] = read('Podfile').match(/ios_version = '(.+)'/);
    assert.equal(String(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET')), podfileVersion);
  });

  test('has the version of app/package.json', () => {
    const { version } = JSON.parse(read('../package.json'));
    assert.equal(project.getBuildProperty('MARKETING_VERSION'), version);
  });

  test('shows its window in a scene, as iOS 27 demands', () => {
    const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName: delegate }] = scenes.UIWindowSceneSessionRoleApplication;
    const className = delegate.replace('$(PRODUCT_MODULE_NAME).', '');
    assert.match(read(`Radblatt/${className}.swift`), /UIWindowSceneDelegate/);
  });

  test('may record in the background', () => {
    assert.deepEqual(info.UIBackgroundModes, ['location']);
  });

  for (const language of ['en', 'de']) {
    test(`explains each permission in "${language}"`, () => {
      const strings = read(`Radblatt/${language}.lproj/InfoPlist.strings`);
      const isUnexplained = key =>
        key.endsWith('UsageDescription') && !strings.includes(`"${key}"`);
      assert.deepEqual(Object.keys(info).filter(isUnexplained), []);
    });
  }

  test('declares that it tracks nobody', () => {
    assert.equal(plist.parse(read('Radblatt/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);
  });
});
