import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { FieldButton, NoticeBanner, Select } from '@polyrow/ui';

import { describePort } from '../describe-port';
import { changeMidiPort } from '../midi-commands';
import { selectOutputPorts } from '../selectors';
import { ChannelSheet } from './ChannelSheet';
import { ProgramSheet } from './ProgramSheet';

/** The selected track's port, channel, bank and program. */
export function TrackOutputFields() {
  const dispatch = useAppDispatch();
  const { midiPortId, midiChannel, midiBank, midiProgram } = useAppSelector(selectCurrentTrack);
  const ports = useAppSelector(selectOutputPorts);
  const [openSheet, setOpenSheet] = useState<'channel' | 'program' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const port = ports.find(({ id }) => id === midiPortId);

  return (
    <>
      <View style={styles.row}>
        <Select
          label="Port"
          options={ports.map((option) => ({
            value: option.id,
            label: option.name,
            detail: describePort(option),
          }))}
          value={midiPortId}
          placeholder={midiPortId === null ? 'None' : 'Absent'}
          isDisabled={ports.length === 0}
          onChange={(id) => dispatch(changeMidiPort(id))}
          style={styles.port}
        />
        <View style={styles.numbers}>
          <FieldButton
            label="Channel"
            valueText={String(midiChannel ?? 'Off')}
            onPress={() => setOpenSheet('channel')}
            style={styles.number}
          />
          <FieldButton
            label="Bank"
            valueText={String(midiBank ?? 'Off')}
            onPress={() => setOpenSheet('program')}
            style={styles.number}
          />
          <FieldButton
            label="Program"
            valueText={String(midiProgram ?? 'Off')}
            onPress={() => setOpenSheet('program')}
            style={styles.number}
          />
        </View>
      </View>
      {midiChannel !== null && midiPortId === null && (
        <NoticeBanner title="This track has no port" detail="Choose one to send its notes." />
      )}
      {midiChannel !== null && midiPortId !== null && !port?.isConnected && (
        <NoticeBanner
          tone="warning"
          title={`${port?.name ?? 'This track’s port'} is not connected`}
          detail="The track keeps its settings and plays again when the port is back."
        />
      )}
      <ChannelSheet isOpen={openSheet === 'channel'} onClose={closeSheet} />
      <ProgramSheet isOpen={openSheet === 'program'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  port: { flexGrow: 1, flexBasis: 116 },
  numbers: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  number: { flexGrow: 1 },
});
