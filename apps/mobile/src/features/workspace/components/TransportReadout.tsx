import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes } from '@polyrow/theme';
import { AppText, PressableBase, type TextTone } from '@polyrow/ui';

interface TransportReadoutProps {
  valueText: string;
  label: string;
  tone?: TextTone;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One value of the transport's display, followed by a divider. */
export function TransportReadout({
  valueText,
  label,
  tone,
  onPress,
  style,
}: TransportReadoutProps): ReactNode {
  return (
    <>
      <PressableBase
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
        style={[styles.readout, style]}
      >
        <AppText variant="transport" tone={tone} isDense>
          {valueText}
        </AppText>
        <AppText variant="small" tone="subtle" isDense>
          {label}
        </AppText>
      </PressableBase>
      <View style={styles.divider} />
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    minWidth: 57,
    height: sizes.touchTarget,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { width: 1, height: 22, backgroundColor: colors.outlineStrong },
});
