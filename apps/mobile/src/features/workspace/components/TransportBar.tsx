import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { colors, fontScaleLimits, radii, sizes, spacing } from '@polyrow/theme';

import { PatternSelector } from './PatternSelector';
import { TransportButtons } from './TransportButtons';
import { TransportReadout } from './TransportReadout';

/** In a narrower window, the readouts close up to leave room for the pattern's name. */
const MIN_SPACIOUS_WIDTH = 385;

export type TransportSheetName = 'tempo' | 'patterns';

export interface TransportProps {
  isEditingNotes: boolean;
  onOpenSheet: (name: TransportSheetName) => void;
}

interface TransportBarProps extends TransportProps {
  /** Shown before the tempo, where the display has room. */
  leadingReadouts?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TransportBar(props: TransportBarProps) {
  const { isEditingNotes, onOpenSheet, leadingReadouts, style } = props;
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const swingPct = useAppSelector((state) => selectProject(state).swingPct);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_SPACIOUS_WIDTH * Math.min(fontScale, fontScaleLimits.dense);
  const readoutProps = {
    onPress: () => onOpenSheet('tempo'),
    style: isNarrow && styles.narrowReadout,
  };

  return (
    <View style={[styles.bar, style]}>
      <TransportButtons isEditingNotes={isEditingNotes} />
      <View style={styles.display}>
        {leadingReadouts}
        <TransportReadout {...readoutProps} label="BPM" valueText={`${Number(bpm.toFixed(1))}`} />
        <TransportReadout {...readoutProps} label="Swing" valueText={`${swingPct}%`} />
        <PatternSelector isNarrow={isNarrow} onPress={() => onOpenSheet('patterns')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.transportBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: spacing.sm,
  },
  display: {
    flex: 1,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.backgroundInset,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  narrowReadout: { minWidth: 48, paddingHorizontal: spacing.xs },
});
