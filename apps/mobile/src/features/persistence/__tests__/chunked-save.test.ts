import { randomUUID } from 'node:crypto';

import { createFilledProject } from '../../../../../../bench/storage/filled-project';
import { createEmptyStorage } from '../../../../../../test/support/stored-projects';
import { loadProjectDirectory, replaceProjectFile } from '../storage/project-file';
import { generateProjectChunks } from '../storage/serialize-project';

const project = createFilledProject({ trackCount: 4, patternCount: 20 }, randomUUID);

test('a large project is serialized in several chunks', () => {
  expect(Array.from(generateProjectChunks(project)).length).toBeGreaterThan(2);
});

test('a project that is saved in chunks loads unchanged', async () => {
  const { fileStorage } = createEmptyStorage();
  await replaceProjectFile(fileStorage, 'project', project);
  expect(await loadProjectDirectory(fileStorage, 'project')).toEqual(project);
});
