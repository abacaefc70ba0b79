import { StyleSheet, View } from 'react-native';

import { selectInstruments } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatListNumber } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon } from '@polyrow/ui';

import { enterInstrument } from '../../commands/field-commands';
import { selectCursorInstrument } from '../../selectors';
import { sheetOpened } from '../../tracker-slice';
import { KeypadButton } from './KeypadButton';

/** Chooses the instrument of the step at the cursor. */
export function InstrumentChoices() {
  const dispatch = useAppDispatch();
  const instruments = useAppSelector(selectInstruments);
  const trackInstrumentId = useAppSelector((state) => selectCurrentTrack(state).instrumentId);
  const currentId = useAppSelector((state) => selectCursorInstrument(state)?.id);
  return (
    <View style={styles.choices}>
      {instruments.map(({ id, name, type }, index) => {
        const isCurrent = id === currentId;
        if (type === 'plugin' && id !== trackInstrumentId) return null;
        return (
          <KeypadButton
            key={id}
            aria-label={`Instrument ${index + 1}, ${name}`}
            aria-selected={isCurrent}
            onPress={() => dispatch(enterInstrument(id))}
            style={styles.choice}
            faceStyle={[styles.face, isCurrent && styles.currentFace]}
          >
            <AppText
              variant="fieldStrong"
              color={isCurrent ? colors.onPrimary : colors.fieldInstrument}
              isDense
              style={styles.number}
            >
              {formatListNumber(index)}
            </AppText>
            <AppText
              variant="label"
              tone={isCurrent ? 'onPrimary' : 'default'}
              isDense
              style={styles.name}
            >
              {name}
            </AppText>
          </KeypadButton>
        );
      })}
      <KeypadButton
        aria-label="Change the track's instrument"
        onPress={() => dispatch(sheetOpened('instrumentPicker'))}
        style={styles.choice}
        faceStyle={styles.face}
      >
        <Icon name="swap-horizontal" size={16} color={colors.primaryText} />
        <AppText variant="label" tone="primary" isDense style={styles.name}>
          Whole track
        </AppText>
      </KeypadButton>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  choice: { flexGrow: 1, width: '30%', maxWidth: '33%' },
  face: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  currentFace: { backgroundColor: colors.fieldInstrument, borderColor: colors.fieldInstrument },
  number: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
