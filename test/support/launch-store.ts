import { addListener } from '@reduxjs/toolkit';

import { loadCrate } from '@/features/crate/crate-commands';
import { initializeLibrary } from '@/features/library/initialize-library';
import { noticeRaised, type Notice } from '@/features/notices/notice-actions';
import { createAppStore } from '@/store/create-store';

import { createTestServices, type TestServices } from './test-services';

/** Launches the app's store without its screens. `notices` collects the toasts. */
export async function launchStore(services: TestServices = createTestServices()) {
  const store = createAppStore(services);
  const notices: Notice[] = [];
  store.dispatch(
    addListener({
      actionCreator: noticeRaised,
      effect: ({ payload }) => void notices.push(payload),
    }),
  );
  await Promise.all([store.dispatch(initializeLibrary()), store.dispatch(loadCrate())]);
  return { ...services, ...store, notices };
}

export type LaunchedStore = Awaited<ReturnType<typeof launchStore>>;

/** Kills app, so that it writes nothing more, and launches again on the same files. */
export function relaunchStore(app: LaunchedStore): Promise<LaunchedStore> {
  app.fileStorage.failAtWrite(1);
  return launchStore(createTestServices({ rootDirectory: app.rootDirectory }));
}
