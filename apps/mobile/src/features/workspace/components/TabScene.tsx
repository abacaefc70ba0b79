import { useState, type ComponentType } from 'react';
import { Provider } from 'react-redux';

import SongScreen from '@/features/arrangement/screens/SongScreen';
import CrateScreen from '@/features/crate/screens/CrateScreen';
import { TabHint } from '@/features/hints/components/TabHint';
import MixerScreen from '@/features/mixer/screens/MixerScreen';
import { FocusedPlaybackProvider } from '@/features/playback/provider';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { useAppStore } from '@/store/hooks';

import { createTabStore } from '../create-tab-store';
import SoundScreen from '../screens/SoundScreen';

const SCREENS_BY_TAB: Record<WorkspaceTab, ComponentType> = {
  pattern: TrackerScreen,
  song: SongScreen,
  sound: SoundScreen,
  mixer: MixerScreen,
  crate: CrateScreen,
};

interface TabSceneProps {
  tab: WorkspaceTab;
  isNeeded: boolean;
}

/** Mounts its tab when it is first needed, and keeps it mounted. */
export function TabScene({ tab, isNeeded }: TabSceneProps) {
  const [isMounted, setIsMounted] = useState(isNeeded);
  if (isNeeded && !isMounted) setIsMounted(true);
  return isMounted && <TabContent tab={tab} />;
}

/** Follows neither the store nor playback while it is hidden. */
function TabContent({ tab }: Pick<TabSceneProps, 'tab'>) {
  const store = useAppStore();
  const [tabStore] = useState(() => createTabStore(store, tab));
  const TabScreen = SCREENS_BY_TAB[tab];
  return (
    <Provider store={tabStore}>
      <FocusedPlaybackProvider>
        <ScreenErrorBoundary>
          <TabHint tab={tab} />
          <TabScreen />
        </ScreenErrorBoundary>
      </FocusedPlaybackProvider>
    </Provider>
  );
}
