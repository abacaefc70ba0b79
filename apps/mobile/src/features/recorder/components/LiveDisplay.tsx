import { StyleSheet } from 'react-native';

import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatCount, SAMPLER_BEATS_PER_BAR } from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { Card } from '@polyrow/ui';

import { useElapsedSeconds } from '../hooks/useElapsedSeconds';
import { useLevels } from '../hooks/useLevels';
import { BAR_INTERVAL_MS } from '../level-history';
import { PHASE_LABELS } from '../phase-labels';
import { useRecorder } from '../provider';
import { DisplayHeading } from './DisplayHeading';
import { LevelPanel } from './LevelPanel';
import { LiveWaveform } from './LiveWaveform';

interface LiveDisplayProps {
  isBarAligned: boolean;
}

export function LiveDisplay({ isBarAligned }: LiveDisplayProps) {
  const { phase, input, startedAtMs, peaks, levelHistory } = useRecorder();
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const { bars, highestPeak } = useLevels(levelHistory, input !== null);
  const elapsedSeconds = useElapsedSeconds(startedAtMs, BAR_INTERVAL_MS);
  const { text, color } = PHASE_LABELS[phase];

  function describeInput(): string {
    if (input === null) return 'Arm to check the level';
    if (phase === 'waiting') return 'Starts on the next bar';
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
      <LevelPanel peaks={peaks} highestPeak={highestPeak} onResetPeak={levelHistory.resetPeak} />
    </Card>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, overflow: 'hidden' },
});
