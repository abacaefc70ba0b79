import type { AppStore } from '@/store/create-store';
import type { RootState } from '@/store/types';

/**
 * A view of store whose state advances only while selectIsShown is true, so that an edit renders
 * nothing in a hidden scene. Actions and thunks reach store itself.
 */
export function createSceneStore(
  store: AppStore,
  selectIsShown: (state: RootState) => boolean,
): AppStore {
  let shownState = store.getState();
  return {
    ...store,
    getState() {
      if (selectIsShown(store.getState())) shownState = store.getState();
      return shownState;
    },
    subscribe: (listener) =>
      store.subscribe(() => {
        if (selectIsShown(store.getState())) listener();
      }),
  };
}
