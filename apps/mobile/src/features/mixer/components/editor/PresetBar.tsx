import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PresetSheet } from '@/features/presets/components/PresetSheet';
import { SavePresetSheet } from '@/features/presets/components/SavePresetSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { EFFECT_CATALOG, loadEffectPreset, type Project } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, FieldButton, LabelButton, ListCard, ListItem, useLayoutClass } from '@polyrow/ui';

import { editChannel } from '../../effect-commands';
import { findPresetName, listFactoryPresets, type NamedPreset } from '../../effect-presets';
import { AutomateSheet } from './AutomateSheet';
import type { EffectProps } from './effect-props';

export function PresetBar(props: EffectProps) {
  const { channel, slotId, type, params } = props;
  const dispatch = useAppDispatch();
  const userPresets = useAppSelector((state) => state.presets.userPresets);
  const [openSheet, setOpenSheet] = useState<'presets' | 'automate' | 'save' | null>(null);
  const factoryPresets = listFactoryPresets(type);
  const ownPresets = userPresets.filter((preset) => preset.kind === 'fx');
  const presets = [...ownPresets, ...factoryPresets].filter(({ state }) => state.type === type);
  const { width, height } = useWindowDimensions();
  const hasRoomForList = useLayoutClass() === 'wide' && width > height;
  const presetName = findPresetName(presets, { type, params }, channel);
  const getSheetProps = (sheet: typeof openSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  function loadPreset({ name, state }: NamedPreset, gestureId?: string) {
    const applyPreset = (project: Project) =>
      loadEffectPreset(project, { channel, slotId }, state.params);
    dispatch(editChannel(`Load ${name}`, channel, applyPreset, gestureId));
  }

  return (
    <>
      <View style={styles.bar}>
        <FieldButton
          label="Preset"
          valueText={presetName ?? 'Custom'}
          onPress={() => setOpenSheet('presets')}
          style={styles.field}
        />
        <LabelButton
          label="Automate"
          icon="analytics-outline"
          variant="secondary"
          onPress={() => setOpenSheet('automate')}
        />
        <LabelButton
          label="Save"
          accessibilityLabel="Save preset"
          variant="tonal"
          onPress={() => setOpenSheet('save')}
        />
      </View>
      {hasRoomForList && (
        <ListCard role="radiogroup">
          {presets.map((preset, index) => (
            <ListItem
              key={index}
              title={preset.name}
              isChecked={preset.name === presetName}
              onPress={() => loadPreset(preset)}
            />
          ))}
        </ListCard>
      )}
      {hasRoomForList && (
        <AppText variant="detail" tone="muted" style={styles.description}>
          {EFFECT_CATALOG[type].description}
        </AppText>
      )}
      <PresetSheet
        {...getSheetProps('presets')}
        title="Presets"
        detail={EFFECT_CATALOG[type].name}
        kind="fx"
        factoryPresets={factoryPresets}
        isCompatible={(state) => state.type === type}
        selectedName={presetName}
        onSelect={loadPreset}
      />
      <SavePresetSheet
        {...getSheetProps('save')}
        kind="fx"
        state={{ type, params }}
        suggestedName={`My ${EFFECT_CATALOG[type].name}`}
      />
      <AutomateSheet {...props} {...getSheetProps('automate')} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  description: { paddingHorizontal: spacing.md },
  field: { flex: 1 },
});
