// Exports both phone bundles into the directory given, and fails if one holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './run-expo';

const PLATFORMS = ['ios', 'android'];
// Source paths start at the repository's root.
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|__mocks__)\/|^\/(apps|packages)\/.*\/__tests__\//;
const DEVICE_SERVICES_SOURCE = '/apps/mobile/src/services/create-device-services.ts';

function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

const outputDirectory = path.resolve(process.argv[2] ?? 'dist');
runExpoTool('expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', outputDirectory],
  '--source-maps',
  // Hermes ships no compiler for Linux on ARM.
  ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
]);

for (const platform of PLATFORMS) {
  const sources = listSources(path.join(outputDirectory, '_expo/static/js', platform));
  assert(
    sources.includes(DEVICE_SERVICES_SOURCE),
    `The ${platform} bundle lacks ${DEVICE_SERVICES_SOURCE}`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development code`);
  console.log(`${platform}: ${sources.length} modules, none for development`);
}
