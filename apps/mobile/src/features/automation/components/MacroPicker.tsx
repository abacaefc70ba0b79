import { StyleSheet, View } from 'react-native';

import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { colors, getTrackColor, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, PressableBase, useLayoutClass } from '@polyrow/ui';

interface MacroPickerProps {
  macroIndex: number;
  onChange: (macroIndex: number) => void;
}

/** The selected track's macros, laid out like their knobs. An unassigned one is dashed. */
export function MacroPicker({ macroIndex, onChange }: MacroPickerProps) {
  const { macros, colorIndex } = useAppSelector(selectCurrentTrack);
  const isSingleRow = useLayoutClass() === 'short';
  const color = getTrackColor(colorIndex);

  return (
    <View role="radiogroup" aria-label="Macro" style={styles.grid}>
      {macros.map(({ name, targetParam }, index) => {
        const isAssigned = targetParam !== '';
        const isSelected = index === macroIndex;
        return (
          <PressableBase
            key={index}
            role="radio"
            aria-label={`Macro ${index + 1}, ${isAssigned ? name : 'unassigned'}`}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(index)}
            style={[
              styles.tile,
              isSingleRow && styles.narrowTile,
              !isAssigned && !isSelected && styles.unassignedTile,
              isSelected && { borderColor: color, backgroundColor: withOpacity(color, 0.16) },
            ]}
          >
            <AppText
              variant="fieldStrong"
              color={isAssigned || isSelected ? color : colors.foregroundSubtle}
              isDense
            >
              {index + 1}
            </AppText>
            {isAssigned && (
              <AppText
                variant="small"
                tone={isSelected ? 'default' : 'muted'}
                isDense
                style={styles.name}
              >
                {name}
              </AppText>
            )}
          </PressableBase>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    width: '23%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
  narrowTile: { width: '11%' },
  unassignedTile: {
    borderStyle: 'dashed',
    borderColor: colors.disabled,
    backgroundColor: 'transparent',
  },
  name: { maxWidth: '100%' },
});
