import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import type { AppStore } from '@/store/create-store';

/**
 * A view of store whose state advances only while tab is selected, so that an edit renders nothing
 * in a hidden tab. Actions and thunks reach store itself.
 */
export function createTabStore(store: AppStore, tab: WorkspaceTab): AppStore {
  let visibleState = store.getState();
  const isSelected = () => selectCurrentTab(store.getState()) === tab;
  return {
    ...store,
    getState() {
      if (isSelected()) visibleState = store.getState();
      return visibleState;
    },
    subscribe: (listener) =>
      store.subscribe(() => {
        if (isSelected()) listener();
      }),
  };
}
