import type { WorkspaceTab } from '@/features/selection/selection-slice';
import type { IconName } from '@polyrow/ui';

export interface TabDescription {
  id: WorkspaceTab;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export const WORKSPACE_TABS: readonly TabDescription[] = [
  { id: 'pattern', label: 'Pattern', icon: 'grid-outline', selectedIcon: 'grid' },
  { id: 'song', label: 'Song', icon: 'layers-outline', selectedIcon: 'layers' },
  { id: 'sound', label: 'Sound', icon: 'pulse-outline', selectedIcon: 'pulse' },
  { id: 'mixer', label: 'Mixer', icon: 'options-outline', selectedIcon: 'options' },
  { id: 'crate', label: 'Crate', icon: 'file-tray-full-outline', selectedIcon: 'file-tray-full' },
];
