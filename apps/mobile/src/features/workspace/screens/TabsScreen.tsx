import type { ComponentType } from 'react';

import { selectCurrentTab } from '@/features/selection/selectors';
import type { WorkspaceTab } from '@/features/selection/selection-slice';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { useAppSelector } from '@/store/hooks';

const SCREENS_BY_TAB: Partial<Record<WorkspaceTab, ComponentType>> = {
  pattern: TrackerScreen,
};

export default function TabsScreen() {
  const tab = useAppSelector(selectCurrentTab);
  const TabScreen = SCREENS_BY_TAB[tab] ?? TrackerScreen;
  return (
    <ScreenErrorBoundary key={tab}>
      <TabScreen />
    </ScreenErrorBoundary>
  );
}
