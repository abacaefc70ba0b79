import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clampValue } from '@polyrow/project';
import { fontScaleLimits, spacing } from '@polyrow/theme';
import { EmptyView, SectionLabel, splitIntoRows, useLayoutClass } from '@polyrow/ui';

import type { LibraryEntry } from '../library-entry';
import { listEntries } from '../list-entries';
import { openProject } from '../open-commands';
import { selectLibraryEntries, selectOpeningTarget } from '../selectors';
import { DemoCard } from './DemoCard';
import { NoProjectsCard } from './NoProjectsCard';
import { ProjectCard } from './ProjectCard';
import { ProjectListControls } from './ProjectListControls';
import { ProjectMenu } from './ProjectMenu';
import { RecoveryBanners } from './RecoveryBanners';

const CARD_GAP = 10;
const MIN_CARD_WIDTHS = { compact: 139, short: 160, wide: 220 };
/** The part of a card's width that grows with the system's text size. */
const MIN_NAME_WIDTH = 80;

interface ProjectGridProps {
  /** Null while the user is not searching. */
  query: string | null;
  onSearch: () => void;
}

function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = clampValue(fontScale, 1, fontScaleLimits.content);
  const minCardWidth = MIN_CARD_WIDTHS[useLayoutClass()] + MIN_NAME_WIDTH * (textScale - 1);
  const rowWidth = width - insets.left - insets.right - 2 * spacing.lg + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minCardWidth + CARD_GAP)));
  return { columnCount, cardWidth: rowWidth / columnCount - CARD_GAP };
}

export function ProjectGrid({ query, onSearch }: ProjectGridProps) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectLibraryEntries);
  const sortOrder = useAppSelector((state) => state.settings.projectSortOrder);
  const openingTarget = useAppSelector(selectOpeningTarget);
  const [menuEntry, setMenuEntry] = useState<LibraryEntry | null>(null);
  const { columnCount, cardWidth } = useGridLayout();
  const listedEntries = listEntries(entries, query ?? '', sortOrder);
  const isSearching = query !== null;

  function openEntry(entry: LibraryEntry) {
    if (entry.status === 'ready') dispatch(openProject(entry.id));
    else setMenuEntry(entry);
  }

  const header = (
    <>
      {!isSearching && (
        <View style={styles.highlights}>
          <RecoveryBanners />
          <DemoCard isFirstRun={entries.length === 0} />
        </View>
      )}
      {entries.length > 0 ? (
        <ProjectListControls
          projectCount={listedEntries.length}
          onSearch={isSearching ? undefined : onSearch}
        />
      ) : (
        <View style={styles.emptyTitle}>
          <SectionLabel title="Your projects" />
        </View>
      )}
    </>
  );

  return (
    <>
      <FlatList
        // numColumns would need a remount, and lose the scroll position, at each rotation.
        data={splitIntoRows(listedEntries, columnCount)}
        initialNumToRender={5}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          entries.length === 0 ? (
            <NoProjectsCard />
          ) : (
            <EmptyView
              icon="search"
              title="No matching projects"
              detail="Try a shorter part of the name."
            />
          )
        }
        renderItem={({ item: rowEntries }) => (
          <View style={styles.row}>
            {rowEntries.map((entry) => (
              <ProjectCard
                key={entry.id}
                entry={entry}
                width={cardWidth}
                isOpening={entry.id === openingTarget}
                onOpen={openEntry}
                onOpenMenu={setMenuEntry}
              />
            ))}
          </View>
        )}
      />
      <ProjectMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  highlights: { gap: CARD_GAP },
  emptyTitle: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: CARD_GAP, marginBottom: CARD_GAP },
});
