import { StyleSheet, View } from 'react-native';

import type { WorkspaceTab } from '@/features/selection/selection-slice';
import { selectCurrentInstrument } from '@/features/selection/selectors';
import { settingsChanged } from '@/features/settings/settings-slice';
import { selectIsRollOpen } from '@/features/tracker/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, fontScaleLimits, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Icon, IconButton, useLayoutClass } from '@polyrow/ui';

const HINTS_BY_ID: Partial<Record<WorkspaceTab | 'roll', string>> = {
  pattern:
    'Keys write at the cursor. Hold a row and drag to select. Tap the selected track for its settings.',
  roll: 'Drag a note to move it, or its right edge to change its length. The lane below sets velocity.',
  song: 'While the song plays, a section’s button queues it. Tap it again to cancel.',
  sound: 'Double-tap a knob to reset it, or hold it to automate.',
};

interface TabHintProps {
  tab: WorkspaceTab;
}

/** A tip about the tab's hidden gestures, shown until the user dismisses it. */
export function TabHint({ tab }: TabHintProps) {
  const dispatch = useAppDispatch();
  const dismissedHintIds = useAppSelector((state) => state.settings.dismissedHintIds);
  const layoutClass = useLayoutClass();
  const isGridReplaced = useAppSelector(selectIsRollOpen) && layoutClass === 'compact';
  const hasKnobs = useAppSelector((state) => {
    const type = selectCurrentInstrument(state)?.type;
    return type === 'synth' || type === 'sampler';
  });
  if (tab === 'sound' && !hasKnobs) return null;
  const id = tab === 'pattern' && isGridReplaced ? 'roll' : tab;
  const text = HINTS_BY_ID[id];
  if (text === undefined || layoutClass === 'short' || dismissedHintIds.includes(id)) return null;
  return (
    <View style={styles.hint}>
      <Icon name="bulb-outline" size={sizes.iconSmall} color={colors.primaryText} />
      <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.dense} style={styles.text}>
        {text}
      </AppText>
      <IconButton
        icon="close"
        iconSize={sizes.iconSmall}
        label="Dismiss tip"
        color={colors.foregroundMuted}
        onPress={() => dispatch(settingsChanged({ dismissedHintIds: [...dismissedHintIds, id] }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: withOpacity(colors.primary, 0.1),
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
