import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@polyrow/contracts';

import { createTestServices, type TestServices } from './test-services';

/** Launches the whole app. Query it through `screen` from Testing Library. */
export function renderApp(): Promise<TestServices>;
export function renderApp<AppServices extends Services>(
  services: AppServices,
): Promise<AppServices>;
export async function renderApp(services: Services = createTestServices()): Promise<Services> {
  await renderAsync(<App services={services} />);
  return services;
}
