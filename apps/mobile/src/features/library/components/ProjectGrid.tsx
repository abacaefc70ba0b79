import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { EmptyView, SectionLabel, useLayoutClass } from '@polyrow/ui';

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
const MIN_CARD_WIDTHS = { compact: 168, short: 168, wide: 220 };
const MIN_COLUMN_COUNT = 2;

interface ProjectGridProps {
  /** Null while the user is not searching. */
  query: string | null;
  onSearch: () => void;
}

function useGridLayout() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minCardWidth = MIN_CARD_WIDTHS[useLayoutClass()];
  const rowWidth = width - insets.left - insets.right - 2 * spacing.lg + CARD_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(rowWidth / (minCardWidth + CARD_GAP)));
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
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={listedEntries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        initialNumToRender={5}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        columnWrapperStyle={styles.row}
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
        renderItem={({ item }) => (
          <ProjectCard
            entry={item}
            width={cardWidth}
            isOpening={item.id === openingTarget}
            onOpen={openEntry}
            onOpenMenu={setMenuEntry}
          />
        )}
      />
      <ProjectMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  highlights: { gap: CARD_GAP },
  emptyTitle: { paddingVertical: spacing.md },
  row: { gap: CARD_GAP, marginBottom: CARD_GAP },
});
