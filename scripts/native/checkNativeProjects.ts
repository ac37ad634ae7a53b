import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets/icons', 'assets/sounds'];

/** Gradle adds the permissions of the libraries' own manifests later. docs/development.md lists them. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

/** The development client adds the local network key, and removes it from release builds. */
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'];
/** expo-task-manager always adds `fetch`. */
const EXPECTED_IOS_ENTITLEMENTS = ['com.apple.developer.usernotifications.time-sensitive'];
const EXPECTED_IOS_BACKGROUND_MODES = ['fetch', 'location'];

function findSortedMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

function checkSounds(directory: string): void {
  for (const fileName of readdirSync(join(PROJECT_DIRECTORY, 'assets/sounds'))) {
    assert(
      existsSync(join(directory, fileName)),
      `Notification sound is missing: ${join(directory, fileName)}`,
    );
  }
}

async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = join(directory, 'app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = manifest['uses-permission']
    ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application?.[0].$['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.match(
    readFileSync(join(directory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=100$/m,
  );
  checkSounds(join(directory, 'app/src/main/res/raw'));
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(join(directory, 'Info.plist'), 'utf8');
  const [backgroundModesXml = ''] = findSortedMatches(infoPlist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);

  assert.deepEqual(findSortedMatches(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(findSortedMatches(backgroundModesXml, /<string>(.*?)</g), EXPECTED_IOS_BACKGROUND_MODES);
  assert.match(infoPlist, /UIApplicationSceneManifest/);
  const entitlements = readFileSync(join(directory, 'Bounatsa.entitlements'), 'utf8');
  assert.deepEqual(findSortedMatches(entitlements, /<key>(.*?)</g), EXPECTED_IOS_ENTITLEMENTS);
  assert.match(
    readFileSync(join(directory, 'Supporting/el.lproj/InfoPlist.strings'), 'utf8'),
    /\p{Script=Greek}/u,
  );
  checkSounds(directory);
}

/** Generates and checks both native projects. It works on a copy, because prebuild edits the project. */
export async function checkNativeProjects(copyDirectory: string): Promise<void> {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, path), join(copyDirectory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(copyDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], copyDirectory);

  await checkAndroidProject(join(copyDirectory, 'android'));
  checkIosProject(join(copyDirectory, 'ios/Bounatsa'));
  console.log('android, ios: permissions, entitlements and notification sounds are as expected');
}
