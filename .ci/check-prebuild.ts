// Generates the native projects in apps/mobile and checks what the engine needs from them.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpoTool } from '../dev/bundles/run-expo';

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function getLinkedPackage(packageName: string, platform: string): Record<string, string> {
  const config = runExpoTool('expo-modules-autolinking', [
    'react-native-config',
    '--platform',
    platform,
    '--json',
  ]);
  const linkedPackage = JSON.parse(config).dependencies[packageName]?.platforms[platform];
  assert(linkedPackage, `${packageName} is not autolinked on ${platform}`);
  return linkedPackage;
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

const entitlements = readProjectFile('ios/Polyrow/Polyrow.entitlements');
assert.match(entitlements, /<key>inter-app-audio<\/key>\s*<true\/>/);

const infoPlist = readProjectFile('ios/Polyrow/Info.plist');
assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>/);
assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
assert.match(infoPlist, /<string>trackproj<\/string>/);
assert.match(infoPlist, /<key>NSBluetoothAlwaysUsageDescription<\/key>/);
assert.doesNotMatch(infoPlist, /NSCameraUsageDescription/);

assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
assert.match(
  readProjectFile('android/app/src/main/AndroidManifest.xml'),
  /application\/x-trackproj/,
);

// Gradle merges the engine's manifest into the app's, unless the app's removes an entry.
const manifestPath = 'src/main/AndroidManifest.xml';
const engineManifest = readProjectFile(`../../packages/audio-engine/android/${manifestPath}`);
const appManifest = readProjectFile(`android/app/${manifestPath}`);
for (const name of ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION']) {
  assert.match(engineManifest, new RegExp(`"android.permission.${name}"`));
  assert.doesNotMatch(appManifest, new RegExp(`${name}" tools:node="remove"`));
}

console.log(
  'The engine is autolinked; background audio, scenes, permissions and the document type are set.',
);
