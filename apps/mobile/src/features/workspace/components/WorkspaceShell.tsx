import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveFailureBanner } from '@/features/persistence/components/SaveFailureBanner';
import { useProjectSaving } from '@/features/persistence/hooks/useProjectSaving';
import { tabSelected, type WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { useWorkspaceShortcuts } from '../hooks/useWorkspaceShortcuts';
import { NavigationRail } from './NavigationRail';
import { PlaybackKeepAwake } from './PlaybackKeepAwake';
import { ProjectHeader } from './ProjectHeader';
import { ProjectTabBar } from './ProjectTabBar';
import { TransportBar } from './TransportBar';

interface WorkspaceShellProps {
  /** True while a page, such as Track Settings, covers the selected tab. */
  isPageOpen: boolean;
  onOpenPage: (name: keyof WorkspaceRoutes) => void;
  children: ReactNode;
}

export function WorkspaceShell({ isPageOpen, onOpenPage, children }: WorkspaceShellProps) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutClass() === 'compact';
  const selectedTab = useAppSelector(selectCurrentTab);
  const [, setIsMenuOpen] = useState(false);
  const { requestSave, requestClose, prompts } = useProjectSaving();

  function showTab(tab: WorkspaceTab) {
    dispatch(tabSelected(tab));
    if (isPageOpen) onOpenPage('Tabs');
  }
  useWorkspaceShortcuts(showTab, { save: requestSave });
  useHardwareBack(!isPageOpen, requestClose);

  const isEditingNotes = selectedTab === 'pattern' && !isPageOpen;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isCompact ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.shell, safeAreaStyle]}>
      <ProjectHeader onBack={requestClose} onOpenMenu={() => setIsMenuOpen(true)}>
        {!isCompact && <TransportBar isEditingNotes={isEditingNotes} style={{ width: 400 }} />}
      </ProjectHeader>
      {isCompact && <TransportBar isEditingNotes={isEditingNotes} />}
      <SaveFailureBanner />
      <View style={styles.body}>
        {!isCompact && (
          <NavigationRail selectedTab={selectedTab} onSelectTab={showTab} footer={null} />
        )}
        <View style={styles.page}>{children}</View>
      </View>
      {isCompact && <ProjectTabBar selectedTab={selectedTab} onSelectTab={showTab} />}
      <PlaybackKeepAwake />
      {prompts}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline },
  page: { flex: 1, overflow: 'hidden' },
});
