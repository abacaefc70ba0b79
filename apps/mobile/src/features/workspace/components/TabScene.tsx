import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';

import SongScreen from '@/features/arrangement/screens/SongScreen';
import CrateScreen from '@/features/crate/screens/CrateScreen';
import { TabHint } from '@/features/hints/components/TabHint';
import MixerScreen from '@/features/mixer/screens/MixerScreen';
import { FocusedPlaybackProvider } from '@/features/playback/provider';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { useAppSelector, useAppStore } from '@/store/hooks';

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
  isPreloaded: boolean;
}

/** Mounts its tab once it is preloaded or selected, and keeps it mounted. */
export function TabScene({ tab, isPreloaded }: TabSceneProps) {
  const isSelected = useAppSelector((state) => selectCurrentTab(state) === tab);
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) setHasBeenSelected(true);
  return (
    <View testID="tab-scene" aria-hidden={!isSelected} style={styles.scene}>
      {(isPreloaded || hasBeenSelected) && <TabContent tab={tab} />}
    </View>
  );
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

const styles = StyleSheet.create({ scene: { flex: 1 } });
