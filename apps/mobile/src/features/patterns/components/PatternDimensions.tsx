import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppStore } from '@/store/hooks';
import {
  LIMITS,
  listFullLengthTracks,
  setPatternRows,
  setPatternRowsPerBeat,
  type Pattern,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { NumberStepper, SegmentedControl } from '@polyrow/ui';

const COMMON_ROW_COUNTS = [16, 32, 48, 64, 128].map((value) => ({ value, label: String(value) }));

interface PatternDimensionsProps {
  pattern: Pattern;
}

export function PatternDimensions({ pattern }: PatternDimensionsProps) {
  const store = useAppStore();
  const { applyEdit, gestureProps } = useProjectEditor();
  // Fixed on mount: otherwise stepping through 12 rows would capture a 12-row polymeter track.
  const [followingTrackIds] = useState(() =>
    listFullLengthTracks(selectProject(store.getState()), pattern).map((track) => track.id),
  );

  const changeRows = (rowCount: number) =>
    applyEdit('Pattern length', (project) =>
      setPatternRows(project, pattern.id, rowCount, followingTrackIds),
    );

  return (
    <>
      <SegmentedControl
        label="Pattern length in rows"
        options={COMMON_ROW_COUNTS}
        value={pattern.rows}
        onChange={changeRows}
      />
      <View style={styles.row}>
        <NumberStepper
          label="Rows"
          value={pattern.rows}
          min={1}
          max={LIMITS.rowCount}
          onChange={changeRows}
          {...gestureProps}
          style={styles.stepper}
        />
        <NumberStepper
          label="Rows per beat"
          value={pattern.rowsPerBeat}
          min={1}
          max={LIMITS.rowsPerBeat}
          onChange={(value) =>
            applyEdit('Rows per beat', (project) =>
              setPatternRowsPerBeat(project, pattern.id, value),
            )
          }
          {...gestureProps}
          style={styles.stepper}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stepper: { flexGrow: 1 },
});
