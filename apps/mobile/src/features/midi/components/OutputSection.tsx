import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  LabelButton,
  ListCard,
  ListItem,
  NumberStepper,
  SectionLabel,
  Switch,
} from '@polyrow/ui';

import { sendPanic } from '../midi-commands';
import { MAX_LATENCY_OFFSET_MS, portOptionsChanged } from '../midi-slice';
import { selectOutputPorts, type ListedPort } from '../selectors';
import { PortRow } from './PortRow';

export function OutputSection() {
  const dispatch = useAppDispatch();
  const ports = useAppSelector(selectOutputPorts);
  return (
    <>
      <SectionLabel title="Clock and latency" />
      <ListCard>
        {ports.length === 0 && (
          <ListItem
            title="No outputs yet"
            titleTone="muted"
            subtitle="Connect a synth or a drum machine to play it from a track."
            icon="hardware-chip-outline"
          />
        )}
        {ports.map((port) => (
          <OutputRow key={port.id} port={port} />
        ))}
      </ListCard>
      <ListCard>
        <ListItem
          title="Stuck note?"
          subtitle="Silences every channel of every port."
          icon="hand-left-outline"
          trailing={
            <LabelButton label="Panic" variant="danger" onPress={() => dispatch(sendPanic())} />
          }
        />
      </ListCard>
    </>
  );
}

function describeOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'Offset';
  return offsetMs < 0 ? 'Earlier' : 'Later';
}

function OutputRow({ port }: { port: ListedPort }) {
  const dispatch = useAppDispatch();
  const { id, name, latencyOffsetMs } = port;
  return (
    <View>
      <PortRow port={port} />
      <View style={styles.options}>
        <NumberStepper
          label={describeOffset(latencyOffsetMs)}
          accessibilityLabel={`Latency offset of ${name}`}
          value={latencyOffsetMs}
          valueText={`${latencyOffsetMs} ms`}
          min={-MAX_LATENCY_OFFSET_MS}
          max={MAX_LATENCY_OFFSET_MS}
          onChange={(value) => dispatch(portOptionsChanged({ id, latencyOffsetMs: value }))}
          style={styles.stepper}
        />
        <AppText variant="detail" tone="muted" isDense style={styles.clockLabel}>
          Send clock
        </AppText>
        <Switch
          label={`Send clock, start and stop to ${name}`}
          value={port.sendsClock}
          onChange={(sendsClock) => dispatch(portOptionsChanged({ id, sendsClock }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  stepper: { width: 156 },
  clockLabel: { flex: 1, textAlign: 'right' },
});
