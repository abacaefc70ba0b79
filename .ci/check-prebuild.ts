// Generates the native projects in apps/mobile and checks their settings and permissions.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpoTool } from '../dev/bundles/run-expo';

const IOS_PERMISSIONS = ['BluetoothAlways', 'Microphone', 'PhotoLibrary'];
const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION', // Bluetooth scans, before Android 12 only.
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
];

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

type Platform = 'ios' | 'android';

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, Record<string, string>>> }>;
}

function runAutolinking<Result>(command: string, platform: Platform): Result {
  return JSON.parse(
    runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

function listExpoModules(platform: Platform): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', platform).modules;
}

function getLinkedPackage(packageName: string, platform: Platform): Record<string, string> {
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const linkedPackage = dependencies[packageName]?.platforms[platform];
  assert(linkedPackage, `${packageName} is not autolinked on ${platform}`);
  return linkedPackage;
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, capture = '']) => capture))].sort();
}

function readAndroidManifests(): string {
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    path.join(APP_DIRECTORY, 'android/app'),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ...listExpoModules('android').flatMap(({ projects = [] }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
  ]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .join('');
}

/** Merges the manifests as Gradle does, without those of the libraries that it downloads. */
function listMergedPermissions(): string[] {
  const manifests = readAndroidManifests();
  const removed = listCaptures(manifests, /permission\.(\w+)" tools:node="remove"/g);
  const requested = listCaptures(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  return requested.filter((name) => !removed.includes(name));
}

runExpoTool('expo', ['prebuild', '--clean', '--no-install']);

getLinkedPackage('react-native-nitro-modules', 'ios');
getLinkedPackage('react-native-nitro-modules', 'android');
assert.match(
  getLinkedPackage('@polyrow/audio-engine', 'ios').podspecPath ?? '',
  /PolyrowAudioEngine\.podspec$/,
);
assert.equal(
  getLinkedPackage('@polyrow/audio-engine', 'android').packageInstance,
  'new PolyrowAudioEnginePackage()',
);

assert(listExpoModules('ios').some(({ packageName }) => packageName === 'pointer-buttons'));

const entitlements = readProjectFile('ios/Polyrow/Polyrow.entitlements');
assert.match(entitlements, /<key>inter-app-audio<\/key>\s*<true\/>/);

const infoPlist = readProjectFile('ios/Polyrow/Info.plist');
assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>/);
assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
assert.match(infoPlist, /<string>trackproj<\/string>/);
assert.match(infoPlist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
assert.deepEqual(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription</g), IOS_PERMISSIONS);

const privacyManifest = readProjectFile('ios/Polyrow/PrivacyInfo.xcprivacy');
assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);

assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
assert.match(
  readProjectFile('android/app/src/main/AndroidManifest.xml'),
  /application\/x-trackproj/,
);

assert.deepEqual(listMergedPermissions(), ANDROID_PERMISSIONS);

console.log('The native code is autolinked, and the permissions and store settings are right.');
