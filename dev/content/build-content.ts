import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, toStoragePath } from '../cli/run-command';
import { createDemoProject } from './demo/create-demo-project';
import { buildFactorySounds } from './factory/build-factory-sounds';
import { formatAssetModules } from './factory/format-asset-modules';
import { createProjectRenderer } from './project-renderer';

const ASSETS_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets');
const FACTORY_DIRECTORY = path.join(ASSETS_DIRECTORY, 'factory');

void runCommand(async (context) => {
  rmSync(FACTORY_DIRECTORY, { recursive: true, force: true });
  mkdirSync(FACTORY_DIRECTORY);
  const manifest = await buildFactorySounds({
    renderProject: createProjectRenderer(context, toStoragePath(FACTORY_DIRECTORY)),
    outputDirectory: FACTORY_DIRECTORY,
  });
  writeFileSync(
    path.join(FACTORY_DIRECTORY, 'manifest.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  writeFileSync(
    path.join(FACTORY_DIRECTORY, 'asset-modules.ts'),
    formatAssetModules(manifest.sounds),
  );
  writeFileSync(
    path.join(ASSETS_DIRECTORY, 'demo/project.json'),
    `${JSON.stringify(createDemoProject(manifest))}\n`,
  );
});
