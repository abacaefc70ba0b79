import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

import { isTakeRunning, type RecorderPhase } from '../create-recorder';

interface RecorderButtonsProps {
  phase: RecorderPhase;
  canDiscard: boolean;
  onToggleArm: () => void;
  onRecord: () => void;
  onStop: () => void;
  onDiscard: () => void;
}

export function RecorderButtons(props: RecorderButtonsProps) {
  const { phase, canDiscard, onToggleArm, onRecord, onStop, onDiscard } = props;
  const isArmed = phase !== 'idle';
  const canStart = phase === 'idle' || phase === 'armed';
  const isRunning = isTakeRunning(phase);
  return (
    <View style={styles.row}>
      <RoundButton
        label={isArmed ? 'Armed' : 'Arm'}
        isDisabled={!canStart}
        isDimmedWhenDisabled={false}
        onPress={onToggleArm}
      >
        <Icon
          name={isArmed ? 'radio-button-on' : 'radio-button-off'}
          size={sizes.iconLarge}
          color={isArmed ? colors.record : colors.foreground}
        />
      </RoundButton>
      <RoundButton
        label={isRunning ? 'Stop and save' : 'Start recording'}
        isMain
        isDisabled={phase === 'arming' || phase === 'stopping'}
        onPress={isRunning ? onStop : onRecord}
      >
        <View style={isRunning ? styles.stopSymbol : styles.recordSymbol} />
      </RoundButton>
      <RoundButton label="Discard" isDisabled={!canDiscard} onPress={onDiscard}>
        <Icon name="trash-outline" size={sizes.iconLarge} color={colors.foreground} />
      </RoundButton>
    </View>
  );
}

interface RoundButtonProps {
  label: string;
  isMain?: boolean;
  isDisabled: boolean;
  isDimmedWhenDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function RoundButton({
  label,
  isMain = false,
  onPress,
  children,
  ...availability
}: RoundButtonProps) {
  return (
    <PressableBase
      aria-label={label}
      {...availability}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, isMain && styles.mainCircle]}>{children}</View>
      <AppText
        variant={isMain ? 'captionStrong' : 'captionMedium'}
        tone={isMain ? 'default' : 'muted'}
        isDense
      >
        {label}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  button: { flex: 1, maxWidth: 110, alignItems: 'center', gap: 6 },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceHigh,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  mainCircle: {
    width: 72,
    height: 72,
    backgroundColor: withOpacity(colors.record, 0.14),
    borderWidth: 3,
    borderColor: colors.record,
  },
  recordSymbol: { width: 52, height: 52, borderRadius: radii.pill, backgroundColor: colors.record },
  stopSymbol: { width: 26, height: 26, borderRadius: radii.cell, backgroundColor: colors.record },
});
