import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ExportSheet } from '@/features/export/components/ExportSheet';
import { PatternList } from '@/features/patterns/components/PatternList';
import {
  selectWholeSongSeconds,
  usePlaybackValue,
} from '@/features/playback/hooks/usePlaybackValue';
import { selectPlayingSectionId } from '@/features/playback/selectors';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectSongSeconds } from '@/features/project/selectors';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector } from '@/store/hooks';
import { addSection, formatCount, formatDuration } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  IconButton,
  LabelButton,
  ModalSheet,
  PageHeader,
  ScreenLayout,
  useLayoutClass,
  useListScroll,
} from '@polyrow/ui';

import {
  PerformanceDrawer,
  PerformancePanel,
  type PerformancePage,
} from '../components/PerformancePanel';
import { PlaybackOptions } from '../components/PlaybackOptions';
import { SectionList } from '../components/SectionList';
import { SongOverview } from '../components/SongOverview';
import { selectArrangement } from '../selectors';

const OVERVIEW_HEIGHTS = { compact: 102, short: 70, wide: 180 };

export default function SongScreen() {
  const { applyEdit } = useProjectEditor();
  const layoutClass = useLayoutClass();
  const [openSheet, setOpenSheet] = useState<'add' | 'export' | null>(null);
  const [drawerPage, setDrawerPage] = useState<PerformancePage | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isCompact = layoutClass === 'compact';
  useNoteKeys({ isEnabled: useIsScreenVisible() });

  function appendSection(patternId: string) {
    closeSheet();
    applyEdit('Add section', (project) => addSection(project, randomUUID(), patternId));
  }

  return (
    <ScreenLayout
      isNested
      header={
        <SongHeader
          onAddSection={() => setOpenSheet('add')}
          onExport={() => setOpenSheet('export')}
        />
      }
    >
      <View style={styles.columns}>
        <MainColumn onAddSection={() => setOpenSheet('add')} />
        {!isCompact && (
          <ScrollView
            style={styles.sideColumn}
            contentContainerStyle={[styles.content, styles.sideContent]}
          >
            <PlaybackOptions />
            <PerformancePanel />
          </ScrollView>
        )}
      </View>
      {isCompact && <PerformanceDrawer page={drawerPage} onPageChange={setDrawerPage} />}
      <ModalSheet
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        title="Add a section"
        detail="Choose its pattern"
      >
        <PatternList selectedPatternId={null} onSelect={appendSection} />
      </ModalSheet>
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
    </ScreenLayout>
  );
}

function MainColumn({ onAddSection }: { onAddSection: () => void }) {
  const layoutClass = useLayoutClass();
  const hasSections = useAppSelector((state) => selectArrangement(state).length > 0);
  const { scroll, scrollViewProps } = useListScroll();
  return (
    <Animated.ScrollView
      {...scrollViewProps}
      style={styles.mainColumn}
      contentContainerStyle={styles.content}
    >
      {hasSections && <SongOverview maxHeight={OVERVIEW_HEIGHTS[layoutClass]} />}
      {layoutClass === 'compact' && <PlaybackOptions />}
      <SectionList scroll={scroll} onAddSection={onAddSection} />
    </Animated.ScrollView>
  );
}

interface SongHeaderProps {
  onAddSection: () => void;
  onExport: () => void;
}

function SongHeader({ onAddSection, onExport }: SongHeaderProps) {
  const songSeconds = useAppSelector(selectSongSeconds);
  const sectionCount = useAppSelector((state) => selectArrangement(state).length);
  const isSongPlaying = useAppSelector(selectPlayingSectionId) !== null;
  const elapsedSeconds = usePlaybackValue(selectWholeSongSeconds);
  const subtitle = isSongPlaying
    ? `${formatDuration(elapsedSeconds)} of ${formatDuration(songSeconds)}`
    : `${formatDuration(songSeconds)} · ${formatCount(sectionCount, 'section')}`;
  return (
    <PageHeader
      icon="layers-outline"
      title="Song"
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label="Export audio"
            variant="filled"
            onPress={onExport}
          />
          <LabelButton
            label="Section"
            accessibilityLabel="Add section"
            icon="add"
            variant="tonal"
            onPress={onAddSection}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sideColumn: { flexGrow: 0, flexShrink: 0, width: '46%', maxWidth: 440 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  sideContent: { paddingLeft: 0 },
});
