import type { StyleProp, ViewStyle } from 'react-native';

import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';

import type { TabDescription } from '../tabs';
import { NavigationItem } from './NavigationItem';

export interface TabNavigationProps {
  onSelectTab: (tab: WorkspaceTab) => void;
}

interface TabItemProps extends TabNavigationProps {
  tab: TabDescription;
  style: StyleProp<ViewStyle>;
  selectedStyle?: StyleProp<ViewStyle>;
}

/** Follows the selection itself, so that a switch renders two items and not their bar. */
export function TabItem({ tab, onSelectTab, style, selectedStyle }: TabItemProps) {
  const isSelected = useAppSelector((state) => selectCurrentTab(state) === tab.id);
  return (
    <NavigationItem
      label={tab.label}
      icon={isSelected ? tab.selectedIcon : tab.icon}
      isSelected={isSelected}
      onPress={() => onSelectTab(tab.id)}
      style={[style, isSelected && selectedStyle]}
    />
  );
}
