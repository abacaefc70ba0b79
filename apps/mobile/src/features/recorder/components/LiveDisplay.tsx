import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatCount, SAMPLER_BEATS_PER_BAR } from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { Card } from '@polyrow/ui';

import type { RecorderPhase, RecorderState } from '../create-recorder';
import { useLevelHistory } from '../hooks/useLevelHistory';
import type { PeakAccumulator } from '../peak-accumulator';
import { DisplayHeading } from './DisplayHeading';
import { LevelPanel } from './LevelPanel';
import { LiveWaveform } from './LiveWaveform';

const PHASE_LABELS: Record<RecorderPhase, { text: string; color: string }> = {
  idle: { text: 'Ready', color: colors.foregroundSubtle },
  arming: { text: 'Opening input', color: colors.foregroundSubtle },
  armed: { text: 'Listening', color: colors.warning },
  waiting: { text: 'Waiting for the bar', color: colors.warning },
  recording: { text: 'Recording', color: colors.record },
  stopping: { text: 'Finishing', color: colors.record },
};

interface LiveDisplayProps extends RecorderState {
  isBarAligned: boolean;
  peaks: DerivedValue<readonly number[]>;
  accumulator: PeakAccumulator;
}

export function LiveDisplay({ phase, input, isBarAligned, peaks, accumulator }: LiveDisplayProps) {
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const { bars, highestPeak, elapsedSeconds, resetPeak } = useLevelHistory(accumulator, phase);
  const { text, color } = PHASE_LABELS[phase];

  function describeInput(): string {
    if (input === null) return 'Arm to check the level';
    const barCount = Math.ceil((elapsedSeconds * bpm) / 60 / SAMPLER_BEATS_PER_BAR);
    const subject = isBarAligned && barCount > 0 ? formatCount(barCount, 'bar') : input.inputName;
    return `${subject} · ${input.channelCount === 1 ? 'mono' : 'stereo'}`;
  }

  return (
    <Card variant="inset" style={styles.display}>
      <DisplayHeading
        seconds={elapsedSeconds}
        status={text}
        statusColor={color}
        detail={describeInput()}
      />
      <LiveWaveform
        bars={bars}
        color={elapsedSeconds > 0 ? colors.record : colors.foregroundSubtle}
      />
      <LevelPanel peaks={peaks} highestPeak={highestPeak} onResetPeak={resetPeak} />
    </Card>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, overflow: 'hidden' },
});
