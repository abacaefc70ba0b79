import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MACRO_ENGINES } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { TileButton, useLayoutClass } from '@polyrow/ui';

import { selectCurrentSynth, selectCurrentTrackColor } from '../selectors';
import { switchMacroEngine } from '../synth-commands';

const COLUMN_COUNTS = { compact: 3, short: 6, wide: 6 };

/** Every engine of the macro synth, for comparing them with one tap each. */
export function MacroEngineGrid() {
  const dispatch = useAppDispatch();
  const color = useAppSelector(selectCurrentTrackColor);
  const engineIndex = useAppSelector((state) => selectCurrentSynth(state)?.state.engineIndex);
  // The tiles grow into the percent that is left for the gaps.
  const flexBasis = `${90 / COLUMN_COUNTS[useLayoutClass()]}%` as const;
  return (
    <View style={styles.grid}>
      {MACRO_ENGINES.map(({ name, description }, index) => (
        <TileButton
          key={name}
          label={name}
          accessibilityHint={description}
          color={color}
          isSelected={index === engineIndex}
          onPress={() => dispatch(switchMacroEngine(index))}
          style={[styles.tile, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    alignContent: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  tile: { flexGrow: 1, minHeight: sizes.touchTarget },
});
