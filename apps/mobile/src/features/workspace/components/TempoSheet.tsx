import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { metronomeToggled } from '@/features/playback/playback-slice';
import { selectIsMetronomeEnabled } from '@/features/playback/selectors';
import { editProject } from '@/features/project/edit-project';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS, setBpm, setLockedRandomSeed, setSwingPct } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  Card,
  LabelButton,
  ListCard,
  ModalSheet,
  NumberStepper,
  Slider,
  SwitchItem,
  type SheetProps,
} from '@polyrow/ui';

import { appendTap, estimateBpm } from '../tap-tempo';

export function TempoSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <ModalSheet {...sheetProps} title="Tempo and swing">
      <TempoControls />
    </ModalSheet>
  );
}

function TempoControls() {
  const dispatch = useAppDispatch();
  const { applyEdit, gestureProps } = useProjectEditor();
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const swingPct = useAppSelector((state) => selectProject(state).swingPct);
  const isMetronomeEnabled = useAppSelector(selectIsMetronomeEnabled);
  const isSeedLocked = useAppSelector((state) => selectProject(state).lockedRandomSeed !== null);
  const latestSeed = useAppSelector((state) => state.playback.latestRandomSeed);
  const tapSeries = useRef({ timesMs: [] as number[], gestureId: '' });

  const changeBpm = (value: number) =>
    applyEdit('Tempo', (project) => setBpm(project, Math.round(value)));
  const changeSwing = (value: number) =>
    applyEdit('Swing', (project) => setSwingPct(project, value));

  const changeSeedLock = (isLocked: boolean) =>
    applyEdit('Lock chance', (project) =>
      setLockedRandomSeed(project, isLocked ? latestSeed : null),
    );

  function handleTap() {
    const timesMs = appendTap(tapSeries.current.timesMs, Date.now());
    const gestureId = timesMs.length === 1 ? `tap-${timesMs[0]}` : tapSeries.current.gestureId;
    tapSeries.current = { timesMs, gestureId };
    const tappedBpm = estimateBpm(timesMs);
    if (tappedBpm !== null)
      dispatch(editProject('Tempo', (project) => setBpm(project, tappedBpm), { gestureId }));
  }

  return (
    <>
      <Card isPadded style={styles.card}>
        <View style={styles.row}>
          <NumberStepper
            label="BPM"
            value={bpm}
            min={LIMITS.minBpm}
            max={LIMITS.maxBpm}
            onChange={changeBpm}
            {...gestureProps}
            style={styles.stepper}
          />
          <LabelButton label="Tap tempo" variant="tonal" onPress={handleTap} />
        </View>
        <Slider
          label="Tempo"
          value={bpm}
          valueText={`${bpm} BPM`}
          min={LIMITS.minBpm}
          max={LIMITS.maxBpm}
          step={1}
          onChange={changeBpm}
          {...gestureProps}
        />
      </Card>
      <Card isPadded style={styles.card}>
        <NumberStepper
          label="Swing"
          value={swingPct}
          valueText={`${swingPct}%`}
          min={0}
          max={LIMITS.maxSwingPct}
          onChange={changeSwing}
          {...gestureProps}
        />
        <Slider
          label="Swing amount"
          value={swingPct}
          valueText={`${swingPct}%`}
          max={LIMITS.maxSwingPct}
          step={1}
          defaultValue={0}
          onChange={changeSwing}
          {...gestureProps}
        />
      </Card>
      <ListCard>
        <SwitchItem
          title="Metronome"
          subtitle="Never exported"
          value={isMetronomeEnabled}
          onChange={() => dispatch(metronomeToggled())}
        />
        <SwitchItem
          title="Lock chance"
          subtitle="Random commands repeat exactly"
          value={isSeedLocked}
          onChange={changeSeedLock}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepper: { flex: 1 },
});
