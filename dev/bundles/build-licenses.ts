// Writes the license texts that Settings shows, from the packages in both phone bundles.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collect-licenses';
import { exportPhoneBundles } from './export-bundles';
import { APP_DIRECTORY } from './run-expo';

const licenses = collectLicenses(exportPhoneBundles(path.join(APP_DIRECTORY, 'dist')));
const outputPath = path.join(APP_DIRECTORY, 'assets/licenses.json');
writeFileSync(outputPath, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licenses to ${outputPath}`);
