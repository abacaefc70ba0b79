import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import { transposeSelection } from '../../commands/block-commands';
import { KeypadButton } from './KeypadButton';

const INTERVALS = [
  { semitones: -12, text: '−12', label: 'Down an octave' },
  { semitones: -1, text: '−1', label: 'Down a semitone' },
  { semitones: 1, text: '+1', label: 'Up a semitone' },
  { semitones: 12, text: '+12', label: 'Up an octave' },
];

export function TransposeButtons() {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      {INTERVALS.map(({ semitones, text, label }) => (
        <KeypadButton
          key={semitones}
          aria-label={label}
          onPress={() => dispatch(transposeSelection(semitones))}
          style={styles.button}
        >
          <AppText variant="note" isDense>
            {text}
          </AppText>
        </KeypadButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
});
