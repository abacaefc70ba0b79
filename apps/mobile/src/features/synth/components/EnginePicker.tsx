import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SYNTH_ENGINES, type SynthEngine } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { TileButton } from '@polyrow/ui';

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
    <View style={styles.tiles}>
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  sixthTile: { flexGrow: 1, flexBasis: '14%' },
  thirdTile: { flexGrow: 1, flexBasis: '30%' },
});
