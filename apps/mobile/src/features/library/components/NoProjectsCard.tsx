import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useAppDispatch } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton, useLayoutClass } from '@polyrow/ui';

import { openNewProject } from '../open-commands';

const GRID = { columnCount: 3, rowCount: 6, columnWidth: 21, rowHeight: 13 };

function EmptyGridDrawing() {
  const { columnCount, rowCount, columnWidth, rowHeight } = GRID;
  return (
    <Svg width={columnCount * columnWidth} height={rowCount * rowHeight}>
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <Rect
          key={index}
          x={(index % columnCount) * columnWidth + 1}
          y={Math.floor(index / columnCount) * rowHeight + 1}
          width={columnWidth - 3}
          height={rowHeight - 3}
          rx={3}
          fill={colors.outline}
          stroke={index === 0 ? colors.cursor : 'none'}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

export function NoProjectsCard() {
  const dispatch = useAppDispatch();
  // On a phone, New project lies right beside this card.
  const hasButton = useLayoutClass() === 'wide';
  return (
    <Card variant="dashed" style={styles.card}>
      <View aria-hidden>
        <EmptyGridDrawing />
      </View>
      <View style={styles.texts}>
        <AppText variant="title">No projects yet</AppText>
        <AppText variant="detail" tone="muted">
          Start with one track and 64 empty rows. Your work saves as you go and stays on this
          device.
        </AppText>
        {hasButton && (
          <LabelButton
            label="Start from scratch"
            icon="add"
            variant="tonal"
            onPress={() => dispatch(openNewProject())}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingVertical: 28,
  },
  button: { alignSelf: 'flex-start' },
  texts: { flexShrink: 1, maxWidth: 320, gap: spacing.xs },
});
