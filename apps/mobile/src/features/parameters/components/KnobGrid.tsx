import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { Card } from '@polyrow/ui';

interface KnobGridProps {
  columnCount?: number;
  children: ReactNode;
}

export function KnobGrid({ columnCount = 4, children }: KnobGridProps) {
  return (
    <Card style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={{ width: `${100 / columnCount}%` }}>{child}</View> : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
