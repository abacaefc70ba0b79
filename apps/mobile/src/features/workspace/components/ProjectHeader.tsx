import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { redoEdit, undoEdit } from '@/features/project/edit-project';
import { selectCanRedo, selectCanUndo, selectProject } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import { AppText, IconButton } from '@polyrow/ui';

interface ProjectHeaderProps {
  subtitle?: ReactNode;
  /** Sits between the title and the history buttons, where the window is wide enough. */
  children?: ReactNode;
  onBack: () => void;
  onOpenMenu: () => void;
}

export function ProjectHeader({ subtitle, children, onBack, onOpenMenu }: ProjectHeaderProps) {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectProject(state).name);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  return (
    <View style={[styles.header, !!subtitle && styles.wideHeader]}>
      <IconButton
        icon="chevron-back"
        label="Close project"
        onPress={onBack}
        style={!!subtitle && styles.wideBack}
      />
      <View style={styles.title}>
        <AppText role="heading" variant="title" isDense>
          {name}
        </AppText>
        {subtitle}
      </View>
      {children}
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
      <IconButton icon="ellipsis-horizontal" label="Project menu" onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxs,
    paddingRight: spacing.xs,
  },
  wideHeader: { minHeight: sizes.headerWide, paddingRight: spacing.md },
  wideBack: { marginLeft: 14, marginRight: 26 },
  title: { flex: 1, minWidth: 80 },
});
