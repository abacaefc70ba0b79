import { selectCurrentTab } from '@/features/selection/selectors';
import { createTabNavigator } from '@/navigation/TabNavigator';
import { useAppSelector } from '@/store/hooks';

import { TabScene } from '../components/TabScene';
import { usePreloadedTabCount } from '../hooks/usePreloadedTabCount';
import { WORKSPACE_TABS } from '../tabs';

const Tabs = createTabNavigator();

/** Keeps every tab mounted, so that a switch only attaches its views. The shell draws the bar. */
export default function TabsScreen() {
  const selectedTab = useAppSelector(selectCurrentTab);
  const preloadedCount = usePreloadedTabCount();
  return (
    <Tabs.Navigator selectedName={selectedTab}>
      {WORKSPACE_TABS.map(({ id }, index) => (
        <Tabs.Screen key={id} name={id}>
          {() => <TabScene tab={id} isNeeded={id === selectedTab || index < preloadedCount} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
