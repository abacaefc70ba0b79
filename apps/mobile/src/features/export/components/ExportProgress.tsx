import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { formatCount, type Track } from '@polyrow/project';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, Badge, Card, ProgressBar } from '@polyrow/ui';

interface ExportProgressProps {
  title: string;
  progress: number;
  secondsLeft: number | null;
  sizeText: string;
  tracks: Track[];
}

function describeTimeLeft(secondsLeft: number | null): string {
  if (secondsLeft === null) return 'Starting';
  const duration =
    secondsLeft < 90
      ? formatCount(Math.max(1, Math.round(secondsLeft)), 'second')
      : formatCount(Math.round(secondsLeft / 60), 'minute');
  return `About ${duration} left`;
}

export function ExportProgress({
  title,
  progress,
  secondsLeft,
  sizeText,
  tracks,
}: ExportProgressProps) {
  useKeepAwake('export', { suppressDeactivateWarnings: true });
  return (
    <>
      <Card isPadded style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="muted">
              {describeTimeLeft(secondsLeft)} · {sizeText}
            </AppText>
          </View>
          <AppText aria-hidden variant="readout" isDense>
            {Math.floor(progress * 100)}%
          </AppText>
        </View>
        <ProgressBar label={title} progress={progress} />
        <View aria-hidden style={styles.tracks}>
          {tracks.map(({ id, name, colorIndex }) => (
            <View key={id} style={styles.track}>
              <Badge label={name} color={getTrackColor(colorIndex)} />
            </View>
          ))}
        </View>
      </Card>
      <AppText variant="detail" tone="muted" style={styles.hint}>
        The share sheet opens when the files are ready.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tracks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  track: { maxWidth: '32%' },
  text: { flex: 1 },
  hint: { textAlign: 'center' },
});
