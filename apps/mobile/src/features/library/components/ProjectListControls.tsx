import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PROJECT_SORT_ORDERS,
  settingsChanged,
  type ProjectSortOrder,
} from '@/features/settings/settings-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  Icon,
  IconButton,
  ListCard,
  ListItem,
  ModalSheet,
  PressableBase,
  SectionLabel,
} from '@polyrow/ui';

const SORT_LABELS: Record<ProjectSortOrder, { title: string; subtitle: string }> = {
  lastEdited: { title: 'Last edited', subtitle: 'Newest first' },
  name: { title: 'Name', subtitle: 'A to Z' },
  duration: { title: 'Length', subtitle: 'Longest first' },
  tempo: { title: 'Tempo', subtitle: 'Slowest first' },
};

interface ProjectListControlsProps {
  projectCount: number;
  /** Absent while the search field is shown. */
  onSearch?: () => void;
}

export function ProjectListControls({ projectCount, onSearch }: ProjectListControlsProps) {
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector((state) => state.settings.projectSortOrder);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  function chooseSortOrder(projectSortOrder: ProjectSortOrder) {
    setIsSortSheetOpen(false);
    dispatch(settingsChanged({ projectSortOrder }));
  }

  return (
    <>
      <SectionLabel
        title={`${onSearch ? 'Your projects' : 'Results'} · ${projectCount}`}
        action={
          <View style={styles.controls}>
            {onSearch && (
              <IconButton
                icon="search"
                iconSize={sizes.iconSmall}
                label="Search projects"
                color={colors.foregroundMuted}
                onPress={onSearch}
              />
            )}
            <PressableBase
              aria-label={`Sort by: ${SORT_LABELS[sortOrder].title}`}
              onPress={() => setIsSortSheetOpen(true)}
              style={styles.sortButton}
            >
              <AppText variant="labelMedium" tone="muted" isDense>
                {SORT_LABELS[sortOrder].title}
              </AppText>
              <Icon name="chevron-down" size={14} />
            </PressableBase>
          </View>
        }
      />
      <ModalSheet
        isOpen={isSortSheetOpen}
        title="Sort by"
        onClose={() => setIsSortSheetOpen(false)}
      >
        <ListCard role="radiogroup">
          {PROJECT_SORT_ORDERS.map((order) => (
            <ListItem
              key={order}
              {...SORT_LABELS[order]}
              isChecked={order === sortOrder}
              onPress={() => chooseSortOrder(order)}
            />
          ))}
        </ListCard>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  sortButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
