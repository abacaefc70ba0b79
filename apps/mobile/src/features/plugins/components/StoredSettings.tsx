import { useAppSelector } from '@/store/hooks';
import type { PluginRef } from '@polyrow/project';
import { ListCard, ListItem, SectionLabel } from '@polyrow/ui';

import { selectPluginPresets } from '../selectors';

interface StoredSettingsProps {
  plugin: PluginRef;
}

/** What a placeholder keeps, and the maker, which helps to find the plug-in again. */
export function StoredSettings({ plugin }: StoredSettingsProps) {
  const presetCount = useAppSelector(selectPluginPresets).filter(
    ({ componentId }) => componentId === plugin.componentId,
  ).length;
  return (
    <>
      <SectionLabel title="Kept in the project" />
      <ListCard>
        {plugin.manufacturer !== undefined && (
          <ListItem icon="business-outline" title="Maker" subtitle={plugin.manufacturer} />
        )}
        <ListItem
          icon="bookmark-outline"
          title="Preset"
          subtitle={plugin.presetName ?? 'Default'}
        />
        {plugin.parameters !== undefined && (
          <ListItem
            icon="options-outline"
            title="Controls"
            subtitle="With their lanes and macros"
            valueText={String(plugin.parameters.length)}
          />
        )}
        {presetCount > 0 && (
          <ListItem icon="albums-outline" title="Your presets" valueText={String(presetCount)} />
        )}
      </ListCard>
    </>
  );
}
