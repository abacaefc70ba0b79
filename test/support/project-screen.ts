import path from 'node:path';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { getSamplesDirectory } from '@/features/project/project-paths';
import type { Project } from '@polyrow/project';

import { writeTestSamples } from './engine-samples';
import { getCardLabel, pressButton } from './library-screen';
import { renderApp } from './render-app';
import { storeProject } from './stored-projects';
import type { TestServices } from './test-services';

/** Launches the app and opens project from the browser. */
export async function openProjectInApp<AppServices extends TestServices<never>>(
  project: Project,
  services: AppServices,
): Promise<AppServices> {
  await storeProject(services.fileStorage, project);
  writeTestSamples(
    project.samples,
    path.join(services.rootDirectory, getSamplesDirectory(project.id)),
  );
  await renderApp(services);
  await pressButton(getCardLabel(project.name));
  await screen.findByRole('button', { name: 'Project menu' });
  return services;
}

export async function pressControl(
  role: 'tab' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Steps a knob, slider or stepper as a screen reader does. */
export async function adjustControl(
  name: string | RegExp,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  await fireEventAsync(await screen.findByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
