import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { LANGUAGES } from '@/lib/language';

let folder;
const read = (path) => readFileSync(join(folder, path), 'utf8');

// Prebuild only writes the two projects' files, so it needs neither platform's tools.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'sabo-'));
  for (const name of ['app.json', 'package.json', 'assets', 'scripts'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(
    'npx',
    ['expo', 'prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    {
      cwd: folder,
      env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
      stdio: 'pipe',
    },
  );
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true }));

describe('the iOS project', () => {
  const plist = () => read('ios/Sabo/Info.plist').replace(/>\s+</g, '><');

  test('has scenes, without which iOS 27 refuses to launch it', () => {
    expect(plist()).toContain('<key>UIApplicationSceneManifest</key>');
  });

  test('explains the location and the linked motion API in each language, and asks for no more', () => {
    const purposes = plist()
      .match(/NS\w+UsageDescription/g)
      .sort();
    expect(purposes).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
    for (const language of LANGUAGES) {
      expect(
        read(`ios/Sabo/Supporting/${language}.lproj/InfoPlist.strings`).match(/NS\w+/g),
      ).toEqual(purposes);
    }
  });

  test.each([
    ['NSLocationDefaultAccuracyReduced', true],
    ['ExpoLocalization_supportsRTL', false],
    ['ITSAppUsesNonExemptEncryption', false],
    ['NSAllowsArbitraryLoads', false],
  ])('sets %s to %s', (key, value) => {
    expect(plist()).toContain(`<key>${key}</key><${value}/>`);
  });
});

describe('the Android project', () => {
  const main = (path) => read(`android/app/src/main/${path}`);

  test('asks for four permissions, and keeps its data out of backups', () => {
    const manifest = main('AndroidManifest.xml');
    const asked = manifest
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('"remove"'));
    expect(asked.map((tag) => tag.match(/permission\.(\w+)/)[1]).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('starts at Android 7.1, the first to trust Open-Meteo’s certificate', () => {
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=25');
  });

  test('is always dark, and never mirrored', () => {
    expect(main('java/uz/sabo/app/MainApplication.kt')).toContain('MODE_NIGHT_YES');
    expect(main('res/values/strings.xml')).toMatch(/ExpoLocalization_supportsRTL[^>]*>false</);
  });
});
