import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, LabelButton, PressableBase, type IconName } from '@polyrow/ui';

import {
  clearSelection,
  copySelection,
  cutSelection,
  pasteClipboard,
} from '../../commands/block-commands';
import { selectHasClipboard, selectSelectionBounds } from '../../selectors';
import { selectionChanged } from '../../tracker-slice';
import { TransposeButtons } from './TransposeButtons';

interface ToolProps {
  label: string;
  icon: IconName;
  isAtLimit?: boolean;
  onPress: () => void;
}

function Tool({ label, icon, ...pressableProps }: ToolProps) {
  return (
    <PressableBase {...pressableProps} aria-label={label} style={styles.tool}>
      <Icon name={icon} size={sizes.iconSmall} color={colors.foreground} />
      <AppText variant="small" tone="muted" isDense>
        {label}
      </AppText>
    </PressableBase>
  );
}

export function SelectionToolbar() {
  const dispatch = useAppDispatch();
  const bounds = useAppSelector(selectSelectionBounds);
  const hasClipboard = useAppSelector(selectHasClipboard);
  const [isTransposing, setIsTransposing] = useState(false);
  if (bounds === null) return null;

  return (
    <View role="toolbar" aria-label="Selection" style={styles.toolbar}>
      <View accessible style={styles.summary}>
        <AppText variant="label" isDense>
          {formatCount(bounds.lastRow - bounds.firstRow + 1, 'row')}
        </AppText>
        <AppText variant="small" tone="muted" isDense>
          {formatCount(bounds.lastTrackIndex - bounds.firstTrackIndex + 1, 'track')}
        </AppText>
      </View>
      {isTransposing ? (
        <View style={styles.transposition}>
          <TransposeButtons />
          <LabelButton label="Back" variant="secondary" onPress={() => setIsTransposing(false)} />
        </View>
      ) : (
        <>
          <Tool label="Copy" icon="copy-outline" onPress={() => dispatch(copySelection())} />
          <Tool label="Cut" icon="cut-outline" onPress={() => dispatch(cutSelection())} />
          <Tool
            label="Paste"
            icon="clipboard-outline"
            isAtLimit={!hasClipboard}
            onPress={() => dispatch(pasteClipboard('replace'))}
          />
          <Tool label="Pitch" icon="swap-vertical" onPress={() => setIsTransposing(true)} />
          <Tool label="Clear" icon="trash-outline" onPress={() => dispatch(clearSelection())} />
          <LabelButton
            label="Done"
            variant="tonal"
            onPress={() => dispatch(selectionChanged(null))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  summary: {
    minWidth: 58,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.outlineStrong,
  },
  transposition: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  tool: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
