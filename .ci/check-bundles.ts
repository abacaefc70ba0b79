// Exports both phone bundles into the directory given, and checks which code they hold.
import assert from 'node:assert/strict';
import path from 'node:path';

import shippedLicenses from '../apps/mobile/assets/licenses.json';
import { collectLicenses } from '../dev/bundles/collect-licenses';
import { exportPhoneBundles } from '../dev/bundles/export-bundles';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|__mocks__)\/|^\/(apps|packages)\/.*\/__tests__\//;
const DEVICE_SERVICES_SOURCE = '/apps/mobile/src/services/create-device-services.ts';

const bundles = exportPhoneBundles(path.resolve(process.argv[2] ?? 'dist'));

for (const { platform, sourcePaths } of bundles) {
  assert(
    sourcePaths.includes(DEVICE_SERVICES_SOURCE),
    `The ${platform} bundle lacks ${DEVICE_SERVICES_SOURCE}`,
  );
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentPaths, [], `The ${platform} bundle holds development code`);
  console.log(`${platform}: ${sourcePaths.length} modules, none for development`);
}

const licensedNames = new Set(shippedLicenses.map(({ name }) => name));
const unlicensedNames = collectLicenses(bundles)
  .map(({ name }) => name)
  .filter((name) => !licensedNames.has(name));
assert.deepEqual(unlicensedNames, [], 'licenses.json lacks packages: run npm run build:licenses');
