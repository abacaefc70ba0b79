import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { PluginUse } from '@polyrow/project';
import {
  AppText,
  IconButton,
  ListCard,
  ListItem,
  LoadingView,
  ModalSheet,
  SectionLabel,
  type SheetProps,
} from '@polyrow/ui';

import { deleteProjectPreset, loadFactoryPreset, loadProjectPreset } from '../plugin-commands';
import { selectPluginPresets } from '../selectors';
import { SearchableList } from './SearchableList';

const PRESET_PAGE_SIZE = 30;

interface PresetListProps {
  pluginUse: PluginUse;
}

function ProjectPresets({ pluginUse }: PresetListProps) {
  const dispatch = useAppDispatch();
  const { componentId, presetName } = pluginUse.plugin;
  const presets = useAppSelector(selectPluginPresets).filter(
    (preset) => preset.componentId === componentId,
  );
  if (presets.length === 0)
    return (
      <AppText tone="muted" variant="detail">
        Save a preset to keep it here.
      </AppText>
    );
  return (
    <ListCard>
      {presets.map((preset) => (
        <ListItem
          key={preset.id}
          title={preset.name}
          isChecked={preset.name === presetName}
          onPress={() => void dispatch(loadProjectPreset(pluginUse, preset))}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Delete ${preset.name}`}
              onPress={() => dispatch(deleteProjectPreset(preset))}
            />
          }
        />
      ))}
    </ListCard>
  );
}

function FactoryPresets({ pluginUse }: PresetListProps) {
  const dispatch = useAppDispatch();
  const { pluginHost } = useServices();
  const { instanceId, plugin } = pluginUse;
  const [names, setNames] = useState<string[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    pluginHost.listFactoryPresets(instanceId).then(setNames, () => setNames('failed'));
  }, [instanceId, pluginHost]);

  if (names === 'loading') return <LoadingView label="Reading presets" />;
  if (names === 'failed' || names.length === 0) {
    return (
      <AppText tone="muted" variant="detail">
        {names === 'failed' ? 'The plug-in did not list its presets.' : 'This plug-in has none.'}
      </AppText>
    );
  }
  return (
    <SearchableList
      items={names.map((name, index) => ({ name, index }))}
      pageSize={PRESET_PAGE_SIZE}
      searchLabel="Search factory presets"
      getText={({ name }) => name}
      renderItems={(presets) => (
        <ListCard>
          {presets.map(({ name, index }) => (
            <ListItem
              key={index}
              title={name}
              isChecked={name === plugin.presetName}
              onPress={() => void dispatch(loadFactoryPreset(pluginUse, name, index))}
            />
          ))}
        </ListCard>
      )}
    />
  );
}

/** Stays open, so that presets can be compared while the song plays. */
export function PluginPresetSheet(props: PresetListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { pluginUse, ...sheetProps } = props;
  return (
    <ModalSheet {...sheetProps} title="Presets" detail={pluginUse.plugin.name}>
      <SectionLabel title="In this project" />
      <ProjectPresets pluginUse={pluginUse} />
      <SectionLabel title="Factory" />
      <FactoryPresets pluginUse={pluginUse} />
    </ModalSheet>
  );
}
