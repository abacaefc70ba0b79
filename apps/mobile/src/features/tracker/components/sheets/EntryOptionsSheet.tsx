import { StyleSheet, View } from 'react-native';

import { countInToggled, metronomeToggled } from '@/features/playback/playback-slice';
import { selectIsCountInEnabled, selectIsMetronomeEnabled } from '@/features/playback/selectors';
import { settingsChanged } from '@/features/settings/settings-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { PITCH_CLASS_NAMES, SCALES, type MusicalKey, type ScaleId } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { ListCard, ModalSheet, SectionLabel, Select, SwitchItem } from '@polyrow/ui';

import { useTrackerSheet } from '../../hooks/useTrackerSheet';
import { selectEntryOptions } from '../../selectors';
import { entryOptionsChanged } from '../../tracker-slice';

const DEFAULT_KEY: MusicalKey = { scaleId: 'minor', rootPitchClass: 0 };
const ROOT_OPTIONS = PITCH_CLASS_NAMES.map((label, value) => ({ value, label }));
const SCALE_OPTIONS = (Object.keys(SCALES) as ScaleId[]).map((value) => ({
  value,
  label: SCALES[value].name,
}));

function EntryOptions() {
  const dispatch = useAppDispatch();
  const { lockedKey } = useAppSelector(selectEntryOptions);
  const { isFollowingPlayhead, isRecordingQuantized } = useAppSelector((state) => state.settings);
  const isMetronomeEnabled = useAppSelector(selectIsMetronomeEnabled);
  const isCountInEnabled = useAppSelector(selectIsCountInEnabled);
  const lockKey = (key: MusicalKey | null) => dispatch(entryOptionsChanged({ lockedKey: key }));

  return (
    <>
      <ListCard>
        <SwitchItem
          title="Follow playhead"
          subtitle="Turns the page until you scroll or edit"
          value={isFollowingPlayhead}
          onChange={(value) => dispatch(settingsChanged({ isFollowingPlayhead: value }))}
        />
        <SwitchItem
          title="Scale lock"
          subtitle="Keys outside the scale play the note below"
          value={lockedKey !== null}
          onChange={(isLocked) => lockKey(isLocked ? DEFAULT_KEY : null)}
        />
      </ListCard>
      {lockedKey && (
        <View style={styles.key}>
          <Select
            label="Root"
            options={ROOT_OPTIONS}
            value={lockedKey.rootPitchClass}
            onChange={(rootPitchClass) => lockKey({ ...lockedKey, rootPitchClass })}
            style={styles.root}
          />
          <Select
            label="Scale"
            options={SCALE_OPTIONS}
            value={lockedKey.scaleId}
            onChange={(scaleId) => lockKey({ ...lockedKey, scaleId })}
            style={styles.scale}
          />
        </View>
      )}
      <SectionLabel title="Live recording" />
      <ListCard>
        <SwitchItem
          title="Quantize"
          subtitle="Off keeps your timing in Delay commands"
          value={isRecordingQuantized}
          onChange={(value) => dispatch(settingsChanged({ isRecordingQuantized: value }))}
        />
        <SwitchItem
          title="Metronome"
          subtitle="Never part of an export"
          value={isMetronomeEnabled}
          onChange={() => dispatch(metronomeToggled())}
        />
        <SwitchItem
          title="Count-in"
          subtitle="Four beats before playing, while Record is on"
          value={isCountInEnabled}
          onChange={() => dispatch(countInToggled())}
        />
      </ListCard>
    </>
  );
}

export function EntryOptionsSheet() {
  const sheet = useTrackerSheet('entryOptions');
  return (
    <ModalSheet {...sheet} title="Entry options">
      <EntryOptions />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', gap: spacing.sm },
  root: { flex: 1 },
  scale: { flex: 2 },
});
