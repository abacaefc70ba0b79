import { StyleSheet, View } from 'react-native';

import { describeSynthEngine } from '@/features/tracks/describe-instrument';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SYNTH_ENGINES, type SynthEngine } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import { Select, TileButton } from '@polyrow/ui';

import { ENGINE_EDITORS } from '../engines';
import { selectCurrentTrackColor } from '../selectors';
import { switchSynthEngine } from '../synth-commands';

interface EnginePickerProps {
  selectedEngine: SynthEngine;
  hasTwoRows: boolean;
}

export function EnginePicker({ selectedEngine, hasTwoRows }: EnginePickerProps) {
  const dispatch = useAppDispatch();
  const color = useAppSelector(selectCurrentTrackColor);
  return (
    <View style={[styles.tiles, hasTwoRows && styles.block]}>
      {SYNTH_ENGINES.map((engine) => (
        <TileButton
          key={engine}
          label={ENGINE_EDITORS[engine].label}
          glyph={ENGINE_EDITORS[engine].glyph}
          color={color}
          isSelected={engine === selectedEngine}
          onPress={() => dispatch(switchSynthEngine(engine))}
          style={hasTwoRows ? styles.thirdTile : styles.sixthTile}
        />
      ))}
    </View>
  );
}

/** Takes the place of the tiles where height is scarce. */
export function EngineSelect({ selectedEngine }: Pick<EnginePickerProps, 'selectedEngine'>) {
  const dispatch = useAppDispatch();
  return (
    <Select
      label="Synth"
      options={SYNTH_ENGINES.map((engine) => ({
        value: engine,
        label: ENGINE_EDITORS[engine].label,
        detail: describeSynthEngine(engine),
      }))}
      value={selectedEngine}
      onChange={(engine) => dispatch(switchSynthEngine(engine))}
      style={styles.select}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  block: { width: '32.7%' },
  select: { width: 92, minHeight: sizes.touchTarget },
  sixthTile: { flexGrow: 1, flexBasis: '14%' },
  thirdTile: { flexGrow: 1, flexBasis: '30%' },
});
