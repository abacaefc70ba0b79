import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Project } from '@polyrow/project';

import { renderApp } from './render-app';
import { storeProject } from './stored-projects';
import { createTestServices, type TestServices } from './test-services';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** A card's label starts with the project's name and a comma. */
export function getCardLabel(projectName: string): RegExp {
  return new RegExp(`^${projectName}, `);
}

export async function renderAppWithProjects(...projects: Project[]): Promise<TestServices> {
  const services = createTestServices();
  for (const project of projects) await storeProject(services.fileStorage, project);
  return renderApp(services);
}

/** Ends the app without a background event or another write, and launches it on the same files. */
export async function forceQuitAndRelaunch(services: TestServices): Promise<TestServices> {
  services.fileStorage.failAtWrite(1);
  await screen.unmountAsync();
  return renderApp(createTestServices({ rootDirectory: services.rootDirectory }));
}
