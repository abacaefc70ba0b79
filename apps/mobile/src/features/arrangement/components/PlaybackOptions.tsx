import { StyleSheet, View } from 'react-native';

import { cueBoundaryChanged, songLoopModeChanged } from '@/features/playback/playback-slice';
import { selectPlayMode, selectSongLoopMode } from '@/features/playback/selectors';
import { switchPlayMode } from '@/features/playback/transport-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { CueBoundary } from '@polyrow/contracts';
import { Select } from '@polyrow/ui';

import { CUE_BOUNDARY_LABELS } from '../cue-labels';

const PLAY_MODE_OPTIONS = [
  { value: 'song', label: 'Song' },
  { value: 'pattern', label: 'Pattern', detail: 'Loops the pattern that you edit' },
] as const;
const LOOP_OPTIONS = [
  { value: 'off', label: 'Off', detail: 'Stops at the end of the song' },
  { value: 'section', label: 'Section', detail: 'Stays in a section until you cue another' },
  { value: 'song', label: 'Song' },
] as const;
const CUE_OPTIONS = Object.entries(CUE_BOUNDARY_LABELS).map(([value, label]) => ({
  value: value as CueBoundary,
  label,
}));

export function PlaybackOptions() {
  const dispatch = useAppDispatch();
  const playMode = useAppSelector(selectPlayMode);
  const loopMode = useAppSelector(selectSongLoopMode);
  const cueBoundary = useAppSelector((state) => state.playback.cueBoundary);
  return (
    <View style={styles.row}>
      <Select
        label="Play"
        options={PLAY_MODE_OPTIONS}
        value={playMode}
        onChange={(mode) => dispatch(switchPlayMode(mode))}
        style={styles.field}
      />
      <Select
        label="Loop"
        options={LOOP_OPTIONS}
        value={loopMode}
        onChange={(mode) => dispatch(songLoopModeChanged(mode))}
        style={styles.field}
      />
      <Select
        label="Cue at"
        options={CUE_OPTIONS}
        value={cueBoundary}
        onChange={(boundary) => dispatch(cueBoundaryChanged(boundary))}
        style={styles.wideField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  field: { flexGrow: 3, flexBasis: 88 },
  wideField: { flexGrow: 4, flexBasis: 116 },
});
