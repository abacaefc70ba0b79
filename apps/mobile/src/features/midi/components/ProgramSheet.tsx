import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { LIMITS, setTrackMidiOutput, type MidiOutputFields } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  ListCard,
  ModalSheet,
  NumberStepper,
  Slider,
  SwitchItem,
  type ChangeBoundaryProps,
  type SheetProps,
} from '@polyrow/ui';

const BANKS_PER_MSB = LIMITS.maxMidiValue + 1;

export function ProgramSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Bank and program">
      <ProgramForm />
    </ModalSheet>
  );
}

function ProgramForm() {
  const { applyEdit, gestureProps } = useProjectEditor();
  const { id, midiBank, midiProgram } = useAppSelector(selectCurrentTrack);
  const changeOutput = (label: string, fields: Partial<MidiOutputFields>) =>
    applyEdit(label, (project) => setTrackMidiOutput(project, id, fields));
  const changeBank = (bank: number | null) => changeOutput('MIDI bank', { midiBank: bank });
  const changeProgram = (program: number | null) =>
    changeOutput('MIDI program', { midiProgram: program });
  const bankMsb = Math.floor((midiBank ?? 0) / BANKS_PER_MSB);
  const bankLsb = (midiBank ?? 0) % BANKS_PER_MSB;

  return (
    <>
      <ListCard>
        <SwitchItem
          title="Send bank"
          subtitle={midiBank === null ? 'Not sent' : `Bank ${midiBank}, sent before the program`}
          value={midiBank !== null}
          onChange={(isSent) => changeBank(isSent ? 0 : null)}
        />
        {midiBank !== null && (
          <View style={styles.values}>
            <ValueRow
              label="MSB"
              value={bankMsb}
              onChange={(msb) => changeBank(msb * BANKS_PER_MSB + bankLsb)}
              {...gestureProps}
            />
            <ValueRow
              label="LSB"
              value={bankLsb}
              onChange={(lsb) => changeBank(bankMsb * BANKS_PER_MSB + lsb)}
              {...gestureProps}
            />
          </View>
        )}
      </ListCard>
      <ListCard>
        <SwitchItem
          title="Send program"
          subtitle={midiProgram === null ? 'The device keeps its sound' : 'Sent now and on Play'}
          value={midiProgram !== null}
          onChange={(isSent) => changeProgram(isSent ? 0 : null)}
        />
        {midiProgram !== null && (
          <View style={styles.values}>
            <ValueRow
              label="Program"
              value={midiProgram}
              onChange={changeProgram}
              {...gestureProps}
            />
          </View>
        )}
      </ListCard>
      <AppText variant="caption" tone="subtle">
        Numbers start at 0. If your device counts from 1, its sound 1 is program 0.
      </AppText>
    </>
  );
}

interface ValueRowProps extends ChangeBoundaryProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

function ValueRow(props: ValueRowProps) {
  const range = { min: 0, max: LIMITS.maxMidiValue, step: 1 };
  return (
    <View style={styles.row}>
      <Slider
        {...props}
        {...range}
        label={`${props.label} slider`}
        valueText={String(props.value)}
        style={styles.slider}
      />
      <NumberStepper {...props} {...range} style={styles.stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  stepper: { width: 140 },
});
