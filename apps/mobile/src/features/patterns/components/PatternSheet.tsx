import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPattern } from '@/features/playback/transport-commands';
import { selectPatterns } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  IconButton,
  LabelButton,
  ModalSheet,
  SectionLabel,
  useLayoutClass,
  type SheetProps,
} from '@polyrow/ui';

import { createAndOpenPattern } from '../pattern-commands';
import { PatternActionsSheet } from './PatternActionsSheet';
import { PatternDimensions } from './PatternDimensions';
import { PatternList } from './PatternList';
import { PlayModeControl } from './PlayModeControl';

export function PatternSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const patternCount = useAppSelector((state) => selectPatterns(state).length);
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Patterns"
      detail={`${patternCount} of ${LIMITS.patternCount}`}
    >
      <PatternSheetContent isAtLimit={patternCount >= LIMITS.patternCount} onClose={onClose} />
    </ModalSheet>
  );
}

interface PatternSheetContentProps {
  isAtLimit: boolean;
  onClose: () => void;
}

function PatternSheetContent({ isAtLimit, onClose }: PatternSheetContentProps) {
  const dispatch = useAppDispatch();
  const pattern = useAppSelector(selectCurrentPattern);
  const isSideBySide = useLayoutClass() === 'short';
  const [isActionSheetOpen, setIsActionSheetOpen] = useState(false);

  function createPattern(content: 'empty' | 'copy') {
    if (dispatch(createAndOpenPattern(content))) onClose();
  }

  function selectPattern(patternId: string) {
    dispatch(openPattern(patternId));
    onClose();
  }

  return (
    <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
      <View style={[styles.stacked, isSideBySide && styles.settingsColumn]}>
        <PlayModeControl />
        <SectionLabel title="Length" detail={pattern.name} />
        {/* The action sheet can change the track lengths that PatternDimensions reads on mount. */}
        <PatternDimensions key={`${pattern.id} ${isActionSheetOpen}`} pattern={pattern} />
        <View style={styles.row}>
          <LabelButton
            label="New"
            accessibilityLabel="New pattern"
            icon="add"
            variant="tonal"
            isAtLimit={isAtLimit}
            onPress={() => createPattern('empty')}
            style={styles.button}
          />
          <LabelButton
            label="Duplicate"
            icon="duplicate-outline"
            variant="secondary"
            isAtLimit={isAtLimit}
            onPress={() => createPattern('copy')}
            style={styles.button}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="More pattern actions"
            variant="filled"
            onPress={() => setIsActionSheetOpen(true)}
          />
        </View>
      </View>
      <View style={[styles.stacked, isSideBySide && styles.listColumn]}>
        <SectionLabel title="All patterns" />
        <PatternList
          selectedPatternId={pattern.id}
          hasRowCounts={!isSideBySide}
          onSelect={selectPattern}
        />
      </View>
      <PatternActionsSheet isOpen={isActionSheetOpen} onClose={() => setIsActionSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 10 },
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
  settingsColumn: { flex: 3 },
  listColumn: { flex: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
