import { loadDemoProject } from '@/features/demo/bundled-demo';
import { factoryManifestSchema } from '@/features/factory-sounds/factory-manifest';

import manifestData from '../../../../apps/mobile/assets/factory/manifest.json';
import { createDemoProject } from '../create-demo-project';

test('the bundled demo is what the score builds', () => {
  expect(loadDemoProject()).toEqual(createDemoProject(factoryManifestSchema.parse(manifestData)));
});
