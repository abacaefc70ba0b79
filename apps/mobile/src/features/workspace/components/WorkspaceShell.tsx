import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MidiInputEffects } from '@/features/midi/components/MidiInputEffects';
import { PatternSheet } from '@/features/patterns/components/PatternSheet';
import { SaveFailureBanner } from '@/features/persistence/components/SaveFailureBanner';
import { useProjectSaving } from '@/features/persistence/hooks/useProjectSaving';
import { PluginProblemBanner } from '@/features/plugins/components/PluginProblemBanner';
import { RecordingBar } from '@/features/recorder/components/RecordingBar';
import { tabSelected, type WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentTab } from '@/features/selection/selectors';
import { leaveEditorMode } from '@/features/tracker/commands/back-command';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { useWorkspaceShortcuts } from '../hooks/useWorkspaceShortcuts';
import { NavigationItem } from './NavigationItem';
import { NavigationRail } from './NavigationRail';
import { PlaybackKeepAwake } from './PlaybackKeepAwake';
import { ProjectHeader } from './ProjectHeader';
import { ProjectMenu, type ProjectSheetName } from './ProjectMenu';
import { ProjectTabBar } from './ProjectTabBar';
import { TempoSheet } from './TempoSheet';
import { TransportBar, type TransportSheetName } from './TransportBar';
import { ProjectSubtitle, WideHeaderContent } from './WideHeaderContent';

interface WorkspaceShellProps {
  /** True while a page, such as Track Settings, covers the selected tab. */
  isPageOpen: boolean;
  onShowPage: (name: 'Tabs' | 'MidiSettings') => void;
  children: ReactNode;
}

export function WorkspaceShell({ isPageOpen, onShowPage, children }: WorkspaceShellProps) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const layoutClass = useLayoutClass();
  const isPatternTab = useAppSelector((state) => selectCurrentTab(state) === 'pattern');
  const [openSheet, setOpenSheet] = useState<ProjectSheetName | null>(null);
  // Held here, because a rotation moves the transport into the header and so remounts it.
  const [transportSheet, setTransportSheet] = useState<TransportSheetName | null>(null);
  const { requestSave, requestClose, prompts } = useProjectSaving();

  function showTab(tab: WorkspaceTab) {
    dispatch(tabSelected(tab));
    if (isPageOpen) onShowPage('Tabs');
  }
  useWorkspaceShortcuts(showTab, {
    save: requestSave,
    showShortcuts: () => setOpenSheet('shortcuts'),
  });
  function goBack() {
    if (dispatch(leaveEditorMode())) return;
    if (isPatternTab) requestClose();
    else showTab('pattern');
  }
  useHardwareBack(!isPageOpen, goBack);

  const isCompact = layoutClass === 'compact';
  const transportProps = {
    isEditingNotes: isPatternTab && !isPageOpen,
    onOpenSheet: setTransportSheet,
  };
  const closeTransportSheet = () => setTransportSheet(null);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isCompact ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.shell, safeAreaStyle]}>
      <ProjectHeader
        subtitle={layoutClass === 'wide' && <ProjectSubtitle />}
        onBack={requestClose}
        onOpenMenu={() => setOpenSheet('menu')}
      >
        {!isCompact && <WideHeaderContent {...transportProps} onShowSong={() => showTab('song')} />}
      </ProjectHeader>
      {isCompact && <TransportBar {...transportProps} />}
      <SaveFailureBanner style={styles.banner} />
      <PluginProblemBanner isPageOpen={isPageOpen} style={styles.banner} />
      <RecordingBar />
      <View style={styles.body}>
        {!isCompact && (
          <NavigationRail
            onSelectTab={showTab}
            footer={
              <>
                <NavigationItem
                  label="MIDI"
                  icon="git-network-outline"
                  onPress={() => onShowPage('MidiSettings')}
                />
                <NavigationItem
                  label="Export"
                  icon="share-outline"
                  onPress={() => setOpenSheet('export')}
                />
              </>
            }
          />
        )}
        <View style={styles.page}>{children}</View>
      </View>
      {isCompact && <ProjectTabBar onSelectTab={showTab} />}
      <ProjectMenu
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        onSave={requestSave}
        onShowMidi={() => onShowPage('MidiSettings')}
      />
      <TempoSheet isOpen={transportSheet === 'tempo'} onClose={closeTransportSheet} />
      <PatternSheet isOpen={transportSheet === 'patterns'} onClose={closeTransportSheet} />
      <PlaybackKeepAwake />
      <MidiInputEffects isPageOpen={isPageOpen} />
      {prompts}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  body: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline },
  page: { flex: 1, overflow: 'hidden' },
});
