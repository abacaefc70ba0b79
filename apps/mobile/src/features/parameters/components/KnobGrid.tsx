import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@polyrow/theme';
import { Card } from '@polyrow/ui';

interface KnobGridProps {
  columnCount?: number;
  children: ReactNode;
  /** A field that takes the rest of the last row. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function KnobGrid({ columnCount = 4, children, trailing, style }: KnobGridProps) {
  // Rounded down, because a sum just above 100% would wrap the last column.
  const width = `${Math.floor(10000 / columnCount) / 100}%` as const;
  return (
    <Card style={[styles.grid, style]}>
      {Children.map(children, (child) => (child ? <View style={{ width }}>{child}</View> : null))}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  trailing: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
