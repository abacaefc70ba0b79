import { Children, isValidElement, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@polyrow/theme';

import { SheetContext } from '../sheets/sheet-context';
import { IncrementalMount } from './incremental-mount';

/** Enough rows to fill a sheet, so that it opens at its final height. */
const INITIAL_ROW_COUNT = 16;
const ROW_BATCH_SIZE = 8;

export interface CardProps extends ViewProps {
  /** `inset` is the dark well of graphs and displays; `dashed` marks something absent. */
  variant?: 'surface' | 'inset' | 'dashed';
  isPadded?: boolean;
}

export function Card({ variant = 'surface', isPadded = false, style, ...viewProps }: CardProps) {
  const isInSheet = use(SheetContext) !== null;
  const fillStyle = variant === 'surface' && isInSheet ? styles.raised : styles[variant];
  return <View {...viewProps} style={[styles.card, fillStyle, isPadded && styles.padded, style]} />;
}

/** A card with a hairline between its direct children. */
export function ListCard({ children, ...cardProps }: CardProps) {
  return (
    <Card {...cardProps}>
      <IncrementalMount initialCount={INITIAL_ROW_COUNT} batchSize={ROW_BATCH_SIZE}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key} style={index > 0 && styles.separated}>
              {child}
            </View>
          ))}
      </IncrementalMount>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  surface: { backgroundColor: colors.surfaceLow },
  raised: { backgroundColor: colors.surfaceMedium },
  inset: { backgroundColor: colors.backgroundInset },
  dashed: { borderStyle: 'dashed', borderColor: colors.disabled },
  padded: { padding: spacing.md },
  separated: { borderTopWidth: 1, borderTopColor: colors.outline },
});
