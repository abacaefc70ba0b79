import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@polyrow/project';
import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Icon, LevelMeter, PressableBase } from '@polyrow/ui';

import { isTakeRunning } from '../create-recorder';
import { useElapsedSeconds } from '../hooks/useElapsedSeconds';
import { PHASE_LABELS } from '../phase-labels';
import { useRecorder } from '../provider';

const TIMER_INTERVAL_MS = 250;

/** Shows a running take on every screen of the project other than the Recorder. */
export function RecordingBar() {
  const { phase, isScreenVisible } = useRecorder();
  return isTakeRunning(phase) && !isScreenVisible ? <RunningTakeBar /> : null;
}

function RunningTakeBar() {
  const navigation = useNavigation();
  const { phase, input, startedAtMs, peaks, recorder } = useRecorder();
  const elapsedText = formatDuration(Math.floor(useElapsedSeconds(startedAtMs, TIMER_INTERVAL_MS)));
  const { text, color } = PHASE_LABELS[phase];
  const description = `${text} · ${input?.inputName}`;
  return (
    <View style={[styles.bar, { backgroundColor: withOpacity(color, 0.14) }]}>
      <PressableBase
        aria-label={`${description}, ${elapsedText}`}
        accessibilityHint="Opens the Recorder"
        hasPressScale={false}
        onPress={() => navigation.navigate('Workspace', { screen: 'Recorder', pop: true })}
        style={[styles.button, styles.summary]}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
        <AppText variant="transport" isDense style={styles.timer}>
          {elapsedText}
        </AppText>
        <AppText variant="label" isDense style={styles.description}>
          {description}
        </AppText>
        <View aria-hidden style={styles.meter}>
          <LevelMeter peaks={peaks} orientation="horizontal" />
        </View>
      </PressableBase>
      <PressableBase
        aria-label="Stop and save"
        isDisabled={phase === 'stopping'}
        onPress={() => recorder.stopRecording()}
        style={[styles.button, styles.stopButton]}
      >
        <Icon name="stop" size={sizes.iconSmall} color={colors.record} />
        <AppText variant="label" isDense>
          Save
        </AppText>
      </PressableBase>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  summary: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  timer: { flexShrink: 0 },
  description: { flexGrow: 1, flexShrink: 1 },
  meter: { width: '15%' },
  stopButton: { gap: 6, borderLeftWidth: 1, borderLeftColor: colors.outline },
});
