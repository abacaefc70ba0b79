import { StyleSheet, View } from 'react-native';

import { CursorTarget } from '@/features/parameters/components/CursorTarget';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MATRIX_SLOT_NUMBERS, MATRIX_SOURCES } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, Card, Icon, IconButton, LabelButton, Slider } from '@polyrow/ui';

import { getSynthValue } from '../describe-parameter';
import { useSynthControl } from '../hooks/useSynthControl';
import { selectCurrentSynth, selectCurrentTrackColor } from '../selectors';
import { changeSynthParameters } from '../synth-commands';
import { ControlRow, SynthSelect } from './SynthControls';

const NEW_ROUTE_AMOUNT = 0.2;
const SOURCE_OFF = MATRIX_SOURCES.indexOf('Off');

function createSlotParams(number: number, source: number, amount: number) {
  return {
    [`mod${number}Source`]: source,
    [`mod${number}Target`]: 0,
    [`mod${number}Amount`]: amount,
  };
}

function RouteCard({ number }: { number: number }) {
  const dispatch = useAppDispatch();
  const color = useAppSelector(selectCurrentTrackColor);
  const amount = useSynthControl(`mod${number}Amount`);
  if (amount === null) return null;
  return (
    <Card role="group" aria-label={`Route ${number}`} style={styles.route}>
      <ControlRow>
        <SynthSelect control={[`mod${number}Source`, `Source ${number}`]} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color={color} />
        </View>
        <SynthSelect control={[`mod${number}Target`, `Target ${number}`]} />
      </ControlRow>
      <View style={styles.amountRow}>
        <CursorTarget control={amount} style={styles.fill}>
          <Slider {...amount.controlProps} label={`Amount ${number}`} isBipolar color={color} />
        </CursorTarget>
        <AppText aria-hidden variant="fieldStrong" isDense style={styles.amountText}>
          {amount.controlProps.valueText}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={`Remove route ${number}`}
          color={colors.foregroundMuted}
          onPress={() => dispatch(changeSynthParameters(createSlotParams(number, SOURCE_OFF, 0)))}
        />
      </View>
    </Card>
  );
}

/** Lists the slots that have a source. */
export function ModulationMatrix() {
  const dispatch = useAppDispatch();
  const synth = useAppSelector(selectCurrentSynth);
  const usedNumbers = MATRIX_SLOT_NUMBERS.filter(
    (number) => synth && getSynthValue(synth.state, `mod${number}Source`) !== SOURCE_OFF,
  );
  const freeNumber = MATRIX_SLOT_NUMBERS.find((number) => !usedNumbers.includes(number));

  function addRoute(number: number) {
    const source = MATRIX_SOURCES.indexOf('LFO 1');
    dispatch(changeSynthParameters(createSlotParams(number, source, NEW_ROUTE_AMOUNT)));
  }

  return (
    <>
      {usedNumbers.length === 0 && (
        <Card variant="dashed" isPadded>
          <AppText variant="paragraph" tone="muted" style={styles.centredText}>
            Nothing is modulated yet. A route lets an LFO, an envelope or your playing move the
            sound.
          </AppText>
        </Card>
      )}
      {usedNumbers.map((number) => (
        <RouteCard key={number} number={number} />
      ))}
      {freeNumber !== undefined && (
        <LabelButton
          label="Add route"
          icon="add"
          variant="tonal"
          onPress={() => addRoute(freeNumber)}
        />
      )}
      <AppText variant="small" tone="subtle" isDense style={styles.centredText}>
        {usedNumbers.length} of {MATRIX_SLOT_NUMBERS.length} routes in use
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  route: { padding: spacing.sm, gap: spacing.xs },
  arrow: { alignSelf: 'center' },
  amountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amountText: { minWidth: 48, textAlign: 'right' },
  fill: { flex: 1 },
  centredText: { textAlign: 'center' },
});
