import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@polyrow/theme';

import { WORKSPACE_TABS } from '../tabs';
import { TabItem, type TabNavigationProps } from './TabItem';

export function ProjectTabBar({ onSelectTab }: TabNavigationProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {WORKSPACE_TABS.map((tab) => (
        <TabItem key={tab.id} tab={tab} onSelectTab={onSelectTab} style={styles.item} />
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
