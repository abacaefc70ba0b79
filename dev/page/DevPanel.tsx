import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Switch, Text, View } from 'react-native';

import { colors, radii, spacing, textStyles } from '@polyrow/theme';

import { DEFAULT_SIMULATED_STATES, type SimulatedStates } from '../rpc/protocol';
import { browserHardwareKeys } from './browser-hardware-keys';

const TOGGLE_KEY_CODE = 'F9';

const STATE_LABELS: Record<keyof SimulatedStates, string> = {
  isDiskFull: 'Disk full',
  isMidiUnplugged: 'MIDI ports unplugged',
  isMicrophoneDenied: 'Microphone denied',
  isOffline: 'Offline',
  isPluginRemoved: 'Plug-in removed',
  isPluginCrashed: 'Plug-in crashed',
};
const STATE_NAMES = Object.keys(STATE_LABELS) as (keyof SimulatedStates)[];

interface DevPanelProps {
  onChange: (states: SimulatedStates) => void;
  children: ReactNode;
}

/** Simulates device conditions. Hidden until F9 is pressed. */
export function DevPanel({ onChange, children }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [states, setStates] = useState(DEFAULT_SIMULATED_STATES);

  useEffect(
    () =>
      browserHardwareKeys.subscribeToKeys(({ code, isDown }) => {
        if (code === TOGGLE_KEY_CODE && isDown) setIsOpen((wasOpen) => !wasOpen);
      }),
    [],
  );

  function changeState(name: keyof SimulatedStates, value: boolean) {
    const nextStates = { ...states, [name]: value };
    setStates(nextStates);
    onChange(nextStates);
  }

  if (!isOpen) return null;
  return (
    <View style={styles.panel}>
      <Text style={styles.title}>Simulated device state</Text>
      {STATE_NAMES.map((name) => (
        <View key={name} style={styles.row}>
          <Text style={styles.label}>{STATE_LABELS[name]}</Text>
          <Switch
            aria-label={STATE_LABELS[name]}
            value={states[name]}
            onValueChange={(value) => changeState(name, value)}
          />
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceHigh,
  },
  title: { ...textStyles.overline, color: colors.foregroundMuted },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xl },
  label: { ...textStyles.body, color: colors.foreground },
});
