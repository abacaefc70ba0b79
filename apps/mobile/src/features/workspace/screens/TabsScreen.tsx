import { useDeferredValue, type ComponentType } from 'react';

import SongScreen from '@/features/arrangement/screens/SongScreen';
import CrateScreen from '@/features/crate/screens/CrateScreen';
import { TabHint } from '@/features/hints/components/TabHint';
import MixerScreen from '@/features/mixer/screens/MixerScreen';
import { selectCurrentTab } from '@/features/selection/selectors';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { useAppSelector } from '@/store/hooks';

import SoundScreen from './SoundScreen';

const SCREENS_BY_TAB: Record<WorkspaceTab, ComponentType> = {
  pattern: TrackerScreen,
  song: SongScreen,
  sound: SoundScreen,
  mixer: MixerScreen,
  crate: CrateScreen,
};

export default function TabsScreen() {
  // Deferred, so that the tab bar answers at once and React renders the screen in time slices.
  const tab = useDeferredValue(useAppSelector(selectCurrentTab));
  const TabScreen = SCREENS_BY_TAB[tab];
  return (
    <ScreenErrorBoundary key={tab}>
      <TabHint tab={tab} />
      <TabScreen />
    </ScreenErrorBoundary>
  );
}
