import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@polyrow/project';
import { radii, spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

interface DisplayHeadingProps {
  seconds: number;
  status: string;
  statusColor: string;
  detail: string;
}

/** "0:05.6". */
function formatTimer(seconds: number): string {
  return `${formatDuration(Math.floor(seconds))}.${Math.floor(seconds * 10) % 10}`;
}

export function DisplayHeading({ seconds, status, statusColor, detail }: DisplayHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="timer" variant="timer" isDense style={styles.timer}>
        {formatTimer(seconds)}
      </AppText>
      <View style={styles.summary}>
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: statusColor }]} />
          <AppText aria-live="polite" variant="overline" color={statusColor} isDense>
            {status}
          </AppText>
        </View>
        <AppText variant="caption" tone="muted" numberOfLines={2} isDense style={styles.detail}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: 14,
  },
  timer: { flexShrink: 0 },
  summary: { flex: 1, alignItems: 'flex-end', gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  detail: { textAlign: 'right' },
});
