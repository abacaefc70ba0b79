import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Card } from '../layout/card';

export interface GraphCardProps {
  title?: string;
  detail?: string;
  /** Values shown in a strip under the graph. Screen readers get them from its handles. */
  readouts?: readonly { label: string; valueText: string }[];
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GraphCard({ title, detail, readouts, children, style }: GraphCardProps) {
  return (
    <Card variant="inset" style={style}>
      {!!title && (
        <View style={styles.header}>
          <AppText variant="captionStrong" isDense style={styles.heading}>
            {title}
          </AppText>
          <AppText variant="small" tone="muted" isDense style={styles.heading}>
            {detail}
          </AppText>
        </View>
      )}
      {children}
      {readouts && (
        <View aria-hidden style={styles.readouts}>
          {readouts.map(({ label, valueText }) => (
            <View key={label} style={styles.readout}>
              <AppText variant="fieldStrong" isDense>
                {valueText}
              </AppText>
              <AppText variant="small" tone="subtle" isDense>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { flexShrink: 1 },
  readouts: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 5,
    backgroundColor: colors.surfaceLow,
  },
  readout: { flexShrink: 1, alignItems: 'center' },
});
