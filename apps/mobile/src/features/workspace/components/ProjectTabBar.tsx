import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { colors, sizes, spacing } from '@polyrow/theme';

import { WORKSPACE_TABS } from '../tabs';
import { NavigationItem } from './NavigationItem';

export interface TabNavigationProps {
  selectedTab: WorkspaceTab;
  onSelectTab: (tab: WorkspaceTab) => void;
}

export function ProjectTabBar({ selectedTab, onSelectTab }: TabNavigationProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {WORKSPACE_TABS.map(({ id, label, icon, selectedIcon }) => (
        <NavigationItem
          key={id}
          label={label}
          icon={id === selectedTab ? selectedIcon : icon}
          isSelected={id === selectedTab}
          onPress={() => onSelectTab(id)}
          style={styles.item}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  item: { flex: 1, height: sizes.tabBar - 1, paddingTop: 4 },
});
