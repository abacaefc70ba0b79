import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, IconButton, LabelButton, Switch } from '@polyrow/ui';

import type { FakeViewContent, FakeViewControl } from '../fakes/fake-plugin-controls';
import type { FakePluginViewService } from '../preview-host/fake-plugin-view-service';
import type { HostConnection } from './host-connection';

const STEP_COUNT = 10;

interface ControlRowProps {
  control: FakeViewControl;
  onChange: (value: number) => void;
}

function ControlRow({ control: [label, min, max, value], onChange }: ControlRowProps) {
  const step = (max - min) / STEP_COUNT;
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        icon="remove"
        label={`Lower ${label}`}
        variant="filled"
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="field" style={styles.value}>
        {value.toFixed(2)}
      </AppText>
      <IconButton
        icon="add"
        label={`Raise ${label}`}
        variant="filled"
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

/** Stands in for the sheet in which iOS presents a plug-in's own view. */
export function FakePluginView({ host }: { host: HostConnection }) {
  const [service] = useState(() => host.getService<FakePluginViewService>('fakePluginView'));
  const [content, setContent] = useState<FakeViewContent | null>(null);
  useEffect(() => service.subscribeToView(setContent), [service]);
  if (content === null) return null;

  const [name, isInverted, controls] = content;
  return (
    <View role="dialog" aria-label={`${name} view`} style={styles.sheet}>
      <View style={styles.row}>
        <AppText variant="sheetTitle" style={styles.label}>
          {name}
        </AppText>
        <LabelButton label="Done" variant="tonal" onPress={() => service.closeView()} />
      </View>
      {controls.map((control, index) => (
        <ControlRow
          key={index}
          control={control}
          onChange={(value) => service.setViewParameter(index, value)}
        />
      ))}
      <View style={styles.row}>
        <AppText style={styles.label}>Invert polarity</AppText>
        <Switch
          label="Invert polarity"
          value={isInverted}
          onChange={(value) => service.setViewInverted(value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceMedium,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { width: 72, textAlign: 'center' },
});
