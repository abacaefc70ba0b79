import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  Card,
  FieldButton,
  LabelButton,
  ListItem,
  TextPromptSheet,
  useDenseTextScale,
} from '@polyrow/ui';

import { openPluginView, saveProjectPreset, togglePluginBypass } from '../plugin-commands';
import { isPlaceholder, type PluginEntry } from '../selectors';
import { PlaceholderCard } from './PlaceholderCard';
import { PluginPresetSheet } from './PluginPresetSheet';
import { PluginTile } from './PluginTile';

interface PluginCardProps {
  entry: PluginEntry;
  onReplace?: () => void;
}

function describeEntry({ status, plugin, slot }: PluginEntry): string {
  if (status === 'starting') return 'Starting…';
  if (status === 'bypassed') return slot === null ? 'Bypassed: a built-in synth plays' : 'Bypassed';
  return plugin.manufacturer ?? 'Audio Unit';
}

function MainButton({ entry }: Pick<PluginCardProps, 'entry'>) {
  const dispatch = useAppDispatch();
  const isViewOpen = useAppSelector((state) => state.plugins.viewedInstanceId !== null);
  const { status, hasView } = entry;
  if (status === 'bypassed')
    return (
      <LabelButton
        label="Turn on"
        icon="power"
        onPress={() => dispatch(togglePluginBypass(entry))}
      />
    );
  if (status === 'ready' && !hasView) return null;
  return (
    <LabelButton
      label="Open view"
      icon="open-outline"
      isBusy={status === 'starting'}
      isDisabled={isViewOpen}
      onPress={() => void dispatch(openPluginView(entry))}
    />
  );
}

/** A plug-in of the project with its view and its presets, or its placeholder. */
export function PluginCard({ entry, onReplace }: PluginCardProps) {
  const dispatch = useAppDispatch();
  const { color } = useChannel(entry.channel);
  const hasLargeText = useDenseTextScale() > 1;
  const [openSheet, setOpenSheet] = useState<'presets' | 'save' | null>(null);
  if (isPlaceholder(entry)) return <PlaceholderCard entry={entry} onReplace={onReplace} />;

  const { plugin, slot, status } = entry;
  const isReady = status === 'ready';
  const closeSheet = () => setOpenSheet(null);
  const mainButton = <MainButton entry={entry} />;
  return (
    <Card>
      <ListItem
        title={plugin.name}
        subtitle={describeEntry(entry)}
        subtitleLineCount={isReady ? 1 : undefined}
        leading={
          <PluginTile
            kind={slot === null ? 'instrument' : 'effect'}
            componentId={plugin.componentId}
            color={color}
          />
        }
        trailing={!hasLargeText && mainButton}
      />
      {hasLargeText && <View style={styles.buttonRow}>{mainButton}</View>}
      <View style={styles.presetBar}>
        <FieldButton
          label="Preset"
          valueText={plugin.presetName ?? 'Default'}
          isDisabled={!isReady}
          onPress={() => setOpenSheet('presets')}
          style={styles.presetField}
        />
        <LabelButton
          label="Save"
          accessibilityLabel="Save preset"
          variant="tonal"
          isDisabled={!isReady}
          onPress={() => setOpenSheet('save')}
        />
      </View>
      <PluginPresetSheet pluginUse={entry} isOpen={openSheet === 'presets'} onClose={closeSheet} />
      <TextPromptSheet
        isOpen={openSheet === 'save'}
        onClose={closeSheet}
        title="Save preset"
        detail="In this project"
        label="Name"
        submitLabel="Save"
        inputProps={{ maxLength: LIMITS.nameLength, autoCapitalize: 'words' }}
        validate={(name) => (name === '' ? 'Enter a name.' : null)}
        onSubmit={(name) => void dispatch(saveProjectPreset(entry, name))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttonRow: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  presetBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  presetField: { flex: 1 },
});
