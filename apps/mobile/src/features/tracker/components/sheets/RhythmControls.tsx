import { dequal } from 'dequal/lite';
import { StyleSheet, View } from 'react-native';

import { formatPercent, LIMITS, type FillRhythm } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { FilterChip, LabelButton, NumberStepper } from '@polyrow/ui';

import { createSeed } from '../../commands/block-commands';
import { listFillPresets } from '../../fill-presets';

const MAX_CYCLE_ROWS = 32;

interface RhythmControlsProps<Kind extends FillRhythm['kind'] = FillRhythm['kind']> {
  rhythm: Extract<FillRhythm, { kind: Kind }>;
  onChange: (rhythm: FillRhythm) => void;
}

function IntervalControls(props: RhythmControlsProps<'interval'> & { rowsPerBeat: number }) {
  const { rhythm, rowsPerBeat, onChange } = props;
  return (
    <>
      <View style={styles.presets}>
        {listFillPresets(rowsPerBeat).map((preset) => (
          <FilterChip
            key={preset.name}
            label={preset.name}
            isSelected={dequal(preset.rhythm, rhythm)}
            onPress={() => onChange(preset.rhythm)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <NumberStepper
          label="Every"
          value={rhythm.intervalRows}
          min={1}
          max={LIMITS.rowCount}
          onChange={(intervalRows) =>
            onChange({ ...rhythm, intervalRows, offsetRows: rhythm.offsetRows % intervalRows })
          }
          style={styles.control}
        />
        <NumberStepper
          label="Offset"
          value={rhythm.offsetRows}
          min={0}
          max={rhythm.intervalRows - 1}
          onChange={(offsetRows) => onChange({ ...rhythm, offsetRows })}
          style={styles.control}
        />
      </View>
    </>
  );
}

function EuclideanControls({ rhythm, onChange }: RhythmControlsProps<'euclidean'>) {
  return (
    <View style={styles.row}>
      <NumberStepper
        label="Hits"
        value={rhythm.hitCount}
        min={1}
        max={rhythm.cycleRows}
        onChange={(hitCount) => onChange({ ...rhythm, hitCount })}
        style={styles.control}
      />
      <NumberStepper
        label="Rows"
        value={rhythm.cycleRows}
        min={Math.max(2, rhythm.hitCount)}
        max={MAX_CYCLE_ROWS}
        onChange={(cycleRows) =>
          onChange({ ...rhythm, cycleRows, offsetRows: rhythm.offsetRows % cycleRows })
        }
        style={styles.control}
      />
      <NumberStepper
        label="Offset"
        value={rhythm.offsetRows}
        min={0}
        max={rhythm.cycleRows - 1}
        onChange={(offsetRows) => onChange({ ...rhythm, offsetRows })}
        style={styles.control}
      />
    </View>
  );
}

function RandomControls({ rhythm, onChange }: RhythmControlsProps<'random'>) {
  return (
    <View style={styles.row}>
      <NumberStepper
        label="Density"
        value={rhythm.probability}
        valueText={formatPercent(rhythm.probability)}
        min={0.1}
        max={0.9}
        step={0.1}
        onChange={(probability) => onChange({ ...rhythm, probability })}
        style={styles.control}
      />
      <LabelButton
        label="Shuffle"
        icon="dice-outline"
        variant="secondary"
        onPress={() => onChange({ ...rhythm, seed: createSeed() })}
        style={styles.control}
      />
    </View>
  );
}

export function RhythmControls(props: RhythmControlsProps & { rowsPerBeat: number }) {
  const { rhythm, rowsPerBeat, onChange } = props;
  switch (rhythm.kind) {
    case 'interval':
      return <IntervalControls rhythm={rhythm} rowsPerBeat={rowsPerBeat} onChange={onChange} />;
    case 'euclidean':
      return <EuclideanControls rhythm={rhythm} onChange={onChange} />;
    case 'random':
      return <RandomControls rhythm={rhythm} onChange={onChange} />;
  }
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  control: { flexGrow: 1, flexBasis: 140 },
});
