import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { startMidiSynchronization } from '@/features/midi/midi-synchronization';
import { startPersistenceListeners } from '@/features/persistence/persistence-listeners';
import { startEngineSynchronization } from '@/features/playback/engine-synchronization';
import { startSettingsListeners } from '@/features/settings/settings-listeners';
import type { Services } from '@polyrow/contracts';

import { rootReducer } from './root-reducer';
import type { AppDispatch, RootState } from './types';

export function createAppStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  startEngineSynchronization(listeners.startListening);
  startMidiSynchronization(listeners.startListening);
  startPersistenceListeners(listeners.startListening);
  startSettingsListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole project on every action; Immer already freezes it.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
