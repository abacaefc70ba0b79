import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@polyrow/theme';
import { Card } from '@polyrow/ui';

const ROWS_PER_LINE = 16;
const MAX_LINE_COUNT = 2;

interface FillPreviewProps {
  hits: readonly boolean[];
  rowsPerBeat: number;
  color: string;
}

/** The first rows of a fill, left to right. */
export function FillPreview({ hits, rowsPerBeat, color }: FillPreviewProps) {
  return (
    <Card
      variant="inset"
      accessible
      aria-label={`${hits.filter(Boolean).length} notes in ${hits.length} rows`}
      style={styles.preview}
    >
      {hits.slice(0, ROWS_PER_LINE * MAX_LINE_COUNT).map((isHit, row) => (
        <View key={row} style={styles.slot}>
          <View
            style={[
              styles.step,
              row % rowsPerBeat === 0 && styles.beat,
              isHit && { backgroundColor: color },
            ]}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  slot: { width: `${99.9 / ROWS_PER_LINE}%`, padding: 1.5 },
  step: { height: 22, borderRadius: 4, backgroundColor: colors.surfaceMedium },
  beat: { backgroundColor: colors.surfaceSelected },
});
