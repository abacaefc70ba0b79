import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton, ProgressBar } from '@polyrow/ui';

interface ExportProgressProps {
  title: string;
  progress: number;
  secondsLeft: number | null;
  sizeText: string;
  onCancel: () => void;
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
  onCancel,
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
          <AppText variant="display">{Math.floor(progress * 100)}%</AppText>
        </View>
        <ProgressBar label={title} progress={progress} />
      </Card>
      <AppText variant="detail" tone="muted" style={styles.hint}>
        The share sheet opens when the files are ready.
      </AppText>
      <LabelButton label="Cancel export" variant="secondary" size="large" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  hint: { textAlign: 'center' },
});
