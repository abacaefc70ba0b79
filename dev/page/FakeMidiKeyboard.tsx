import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNote, MIDDLE_C_NOTE } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, LabelButton, PianoKeyboard } from '@polyrow/ui';

import type { FakeMidiDevices } from '../fakes/fake-midi-ports';
import { KEYBOARD } from '../fakes/midi-endpoints';

const VELOCITY = 96;
const SUSTAIN_CONTROLLER = 64;
const KNOB_CONTROLLER = 74;
const KNOB_STEP = 32;

/** Sends bytes from the fake USB keyboard to the real router. */
export function FakeMidiKeyboard({ devices }: { devices: FakeMidiDevices }) {
  const [isPedalDown, setIsPedalDown] = useState(false);
  const [knobValue, setKnobValue] = useState(0);
  const sendBytes = (...bytes: number[]) => devices.receiveBytes(KEYBOARD.id, bytes);

  function togglePedal() {
    sendBytes(0xb0, SUSTAIN_CONTROLLER, isPedalDown ? 0 : 127);
    setIsPedalDown(!isPedalDown);
  }

  function turnKnob() {
    const nextValue = (knobValue + KNOB_STEP) % 128;
    sendBytes(0xb0, KNOB_CONTROLLER, nextValue);
    setKnobValue(nextValue);
  }

  return (
    <View testID="fake-midi-keyboard" style={styles.panel}>
      <AppText variant="overline" tone="muted">
        {KEYBOARD.name}
      </AppText>
      <PianoKeyboard
        firstNote={MIDDLE_C_NOTE}
        octaveCount={1}
        formatNote={formatNote}
        onNoteOn={(note) => sendBytes(0x90, note, VELOCITY)}
        onNoteOff={(note) => sendBytes(0x80, note, 0)}
        style={styles.keys}
      />
      <View style={styles.row}>
        <LabelButton
          label="Sustain"
          variant={isPedalDown ? 'primary' : 'tonal'}
          onPress={togglePedal}
        />
        <LabelButton label={`Turn CC ${KNOB_CONTROLLER}`} variant="tonal" onPress={turnKnob} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  keys: { height: 72 },
  row: { flexDirection: 'row', gap: spacing.sm },
});
