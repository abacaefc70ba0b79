import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';

import { TabScene } from '../components/TabScene';
import { usePreloadedTabCount } from '../hooks/usePreloadedTabCount';
import { WORKSPACE_TABS } from '../tabs';

const Tabs = createBottomTabNavigator<Record<WorkspaceTab, undefined>>();

// TabScene decides when a tab's content mounts.
const TAB_OPTIONS = { headerShown: false, lazy: false };

/** Keeps every tab mounted, so that a switch only attaches its views. The shell draws the bar. */
export default function TabsScreen() {
  const store = useAppStore();
  const [initialTab] = useState(() => selectCurrentTab(store.getState()));
  const preloadedCount = usePreloadedTabCount();
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={TAB_OPTIONS}
      tabBar={(props) => <SelectedTabEffect {...props} />}
    >
      {WORKSPACE_TABS.map(({ id }, index) => (
        <Tabs.Screen key={id} name={id}>
          {() => <TabScene tab={id} isPreloaded={index < preloadedCount} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** The store holds the selected tab, and the navigator follows it. */
function SelectedTabEffect({ state, navigation }: BottomTabBarProps) {
  const selectedTab = useAppSelector(selectCurrentTab);
  const isShown = state.routes[state.index]?.name === selectedTab;
  useLayoutEffect(() => {
    if (!isShown) navigation.dispatch(TabActions.jumpTo(selectedTab));
  }, [isShown, navigation, selectedTab]);
  return null;
}
