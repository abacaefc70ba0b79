import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { Card, FieldButton, LabelButton, ListItem, TextPromptSheet } from '@polyrow/ui';

import { openPluginView, saveProjectPreset } from '../plugin-commands';
import { isPlaceholder, type PluginEntry } from '../selectors';
import { PlaceholderCard } from './PlaceholderCard';
import { PluginPresetSheet } from './PluginPresetSheet';
import { PluginTile } from './PluginTile';

interface PluginCardProps {
  entry: PluginEntry;
  onReplace?: () => void;
}

function describeEntry({ status, plugin }: PluginEntry): string {
  if (status === 'starting') return 'Starting…';
  if (status === 'bypassed') return 'Turn it on to use its view and presets';
  return plugin.manufacturer ?? 'Audio Unit';
}

/** A plug-in of the project with its view and its presets, or its placeholder. */
export function PluginCard({ entry, onReplace }: PluginCardProps) {
  const dispatch = useAppDispatch();
  const { color } = useChannel(entry.channel);
  const isViewOpen = useAppSelector((state) => state.plugins.viewedInstanceId !== null);
  const [openSheet, setOpenSheet] = useState<'presets' | 'save' | null>(null);
  if (isPlaceholder(entry)) return <PlaceholderCard entry={entry} onReplace={onReplace} />;

  const { plugin, slot, status, hasView } = entry;
  const isReady = status === 'ready';
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card>
      <ListItem
        title={plugin.name}
        subtitle={describeEntry(entry)}
        leading={
          <PluginTile
            kind={slot === null ? 'instrument' : 'effect'}
            componentId={plugin.componentId}
            color={color}
          />
        }
        trailing={
          (hasView || !isReady) && (
            <LabelButton
              label="Open view"
              icon="open-outline"
              isBusy={status === 'starting'}
              isDisabled={!isReady || isViewOpen}
              onPress={() => void dispatch(openPluginView(entry))}
            />
          )
        }
      />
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
  presetBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  presetField: { flex: 1 },
});
