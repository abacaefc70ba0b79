import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import { WORKSPACE_TABS } from '../tabs';
import { TabItem, type TabNavigationProps } from './TabItem';

interface NavigationRailProps extends TabNavigationProps {
  /** Items at the bottom of the rail, where there is room for them. */
  footer: ReactNode;
}

export function NavigationRail({ onSelectTab, footer }: NavigationRailProps) {
  const isWide = useLayoutClass() === 'wide';
  return (
    <ScrollView
      style={styles.rail}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      <View role="tablist" style={isWide && styles.group}>
        {WORKSPACE_TABS.map((tab) => (
          <TabItem
            key={tab.id}
            tab={tab}
            onSelectTab={onSelectTab}
            style={isWide ? styles.wideItem : styles.shortItem}
            selectedStyle={styles.selectedItem}
          />
        ))}
      </View>
      {isWide && <View style={styles.footer}>{footer}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: sizes.navigationRail,
    backgroundColor: colors.surfaceLow,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  content: { flexGrow: 1, justifyContent: 'space-between', padding: 7 },
  group: { gap: 6 },
  wideItem: { height: 60, borderRadius: radii.card },
  shortItem: { height: 52, borderRadius: radii.card },
  selectedItem: { backgroundColor: colors.surfaceHigh },
  footer: { gap: spacing.lg, paddingVertical: spacing.md },
});
