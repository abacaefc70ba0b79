import type { ComponentType } from 'react';

import SongScreen from '@/features/arrangement/screens/SongScreen';
import CrateScreen from '@/features/crate/screens/CrateScreen';
import { TabHint } from '@/features/hints/components/TabHint';
import MixerScreen from '@/features/mixer/screens/MixerScreen';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { Scene, SceneContainer } from '@/navigation/Scene';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';

import { usePreloadedTabCount } from '../hooks/usePreloadedTabCount';
import { WORKSPACE_TABS } from '../tabs';
import SoundScreen from './SoundScreen';

const SCREENS_BY_TAB: Record<WorkspaceTab, ComponentType> = {
  pattern: TrackerScreen,
  song: SongScreen,
  sound: SoundScreen,
  mixer: MixerScreen,
  crate: CrateScreen,
};

function TabScene({ tab, isPreloaded }: { tab: WorkspaceTab; isPreloaded: boolean }) {
  const TabScreen = SCREENS_BY_TAB[tab];
  return (
    <Scene selectIsShown={(state) => selectCurrentTab(state) === tab} isPreloaded={isPreloaded}>
      <ScreenErrorBoundary>
        <TabHint tab={tab} />
        <TabScreen />
      </ScreenErrorBoundary>
    </Scene>
  );
}

/** The shell draws the tab bar. */
export default function TabsScreen() {
  const preloadedCount = usePreloadedTabCount();
  return (
    <SceneContainer>
      {WORKSPACE_TABS.map(({ id }, index) => (
        <TabScene key={id} tab={id} isPreloaded={index < preloadedCount} />
      ))}
    </SceneContainer>
  );
}
