import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { layOutKeys, type KeyLayout } from './keyboard-layout';
import { useNoteTouches } from './use-note-touches';

const WHITE_GRADIENT = [colors.whiteKeyShade, colors.whiteKey] as const;
const BLACK_GRADIENT = [colors.blackKeyShade, colors.blackKey] as const;

export interface PianoKeyboardProps {
  /** The note number of the leftmost key, a C. */
  firstNote: number;
  octaveCount?: number;
  /** Names a note for screen readers and on each C key. */
  formatNote: (note: number) => string;
  onNoteOn: (note: number) => void;
  /** Follows every `onNoteOn`, also when the key leaves the keyboard while it is held. */
  onNoteOff: (note: number) => void;
  color?: string;
  highlightedNotes?: readonly number[];
  /** Dimmed keys still play. */
  isNoteDimmed?: (note: number) => boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills the space that its parent gives it. */
export function PianoKeyboard({
  firstNote,
  octaveCount = 1,
  formatNote,
  onNoteOn,
  onNoteOff,
  color = colors.primary,
  highlightedNotes,
  isNoteDimmed,
  style,
}: PianoKeyboardProps) {
  return (
    <View role="group" aria-label="Keyboard" style={[styles.keyboard, style]}>
      {layOutKeys(firstNote, octaveCount).map((layout) => (
        <PianoKey
          key={layout.note - firstNote}
          {...layout}
          noteName={formatNote(layout.note)}
          color={color}
          isHighlighted={highlightedNotes?.includes(layout.note) ?? false}
          isDimmed={isNoteDimmed?.(layout.note) ?? false}
          onNoteOn={onNoteOn}
          onNoteOff={onNoteOff}
        />
      ))}
    </View>
  );
}

interface PianoKeyProps extends KeyLayout, Pick<PianoKeyboardProps, 'onNoteOn' | 'onNoteOff'> {
  noteName: string;
  color: string;
  isHighlighted: boolean;
  isDimmed: boolean;
}

// Memoized by hand: the keyboard creates every key anew, and a note must render only its own.
const PianoKey = memo(function PianoKey(props: PianoKeyProps) {
  const { note, pitchName, isBlack, left, width, noteName, color } = props;
  const { isHighlighted, isDimmed, onNoteOn, onNoteOff } = props;
  const { gesture, isHeld, viewProps } = useNoteTouches(noteName, {
    onPressIn: () => onNoteOn(note),
    onPressOut: () => onNoteOff(note),
  });
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isHighlighted || isHeld.get() ? 1 : 0,
  }));
  const labelColor = isBlack ? colors.foregroundMuted : colors.whiteKeyLabel;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...viewProps}
        aria-selected={isHighlighted}
        style={[
          styles.key,
          isBlack && styles.blackKey,
          { left: `${left * 100}%`, width: `${width * 100}%` },
        ]}
      >
        <View style={[styles.face, isBlack && styles.blackFace]}>
          <LinearGradient
            colors={isBlack ? BLACK_GRADIENT : WHITE_GRADIENT}
            style={StyleSheet.absoluteFill}
          />
          {isDimmed && <View style={styles.dimming} />}
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: color }, highlightStyle]}
          />
          <AppText
            variant="rowNumberStrong"
            color={isHighlighted || (isDimmed && !isBlack) ? colors.onPrimary : labelColor}
            isDense
            style={styles.label}
          >
            {pitchName === 'C' ? noteName : pitchName}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  keyboard: {
    flexGrow: 1,
    minHeight: 2 * sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.cell,
  },
  key: { position: 'absolute', top: 0, height: '100%' },
  blackKey: { height: '61%', zIndex: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.pad,
    borderBottomRightRadius: radii.pad,
  },
  blackFace: {
    marginHorizontal: '11%',
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.surfaceLow,
    backgroundColor: colors.surfaceLow,
  },
  dimming: { ...StyleSheet.absoluteFill, opacity: 0.42, backgroundColor: colors.background },
  label: { marginBottom: spacing.sm },
});
