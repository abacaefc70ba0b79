import type { ComponentType } from 'react';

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
  const tab = useAppSelector(selectCurrentTab);
  const TabScreen = SCREENS_BY_TAB[tab];
  return (
    <ScreenErrorBoundary key={tab}>
      <TabHint tab={tab} />
      <TabScreen />
    </ScreenErrorBoundary>
  );
}
