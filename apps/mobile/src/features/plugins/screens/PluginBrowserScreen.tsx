import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useChannel } from '@/features/mixer/hooks/useChannel';
import { tabSelected, trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import type { WorkspaceRoutes } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { PluginDescription, PluginKind } from '@polyrow/contracts';
import type { ChannelRef } from '@polyrow/project';
import {
  EmptyView,
  ErrorView,
  IconButton,
  LoadingView,
  PageHeader,
  ScreenLayout,
  SearchField,
} from '@polyrow/ui';

import { PluginCard } from '../components/PluginCard';
import { PluginColumns } from '../components/PluginColumns';
import { PluginList } from '../components/PluginList';
import { usePluginMonitor } from '../hooks/usePluginMonitor';
import { loadPluginCatalog } from '../host-commands';
import { insertEffect, insertInstrument, removePlugin } from '../plugin-commands';
import {
  selectPluginCatalog,
  selectSlotPluginEntry,
  selectTrackPluginEntry,
  type PluginEntry,
} from '../selectors';

type PluginBrowserScreenProps = NativeStackScreenProps<WorkspaceRoutes, 'PluginBrowser'>;

function CatalogPendingView() {
  const dispatch = useAppDispatch();
  const error = useAppSelector((state) => state.plugins.catalogError);
  if (error === null) return <LoadingView label="Looking for plug-ins" />;
  return (
    <ErrorView
      title="Could not list the plug-ins"
      detail={error}
      onRetry={() => void dispatch(loadPluginCatalog())}
    />
  );
}

interface UnsupportedViewProps {
  replacedEntry: PluginEntry | undefined;
  onReplaced: () => void;
}

function UnsupportedView({ replacedEntry, onReplaced }: UnsupportedViewProps) {
  const dispatch = useAppDispatch();
  const action = replacedEntry && {
    label: replacedEntry.slot === null ? 'Use a built-in synth' : 'Remove the effect',
    onPress() {
      if (dispatch(removePlugin(replacedEntry))) onReplaced();
    },
  };
  return (
    <EmptyView
      icon="extension-puzzle-outline"
      title="Android has no plug-in standard"
      detail="Plug-ins run on iPhone, iPad and Mac. To hear one here, bounce its track on one of those first."
      action={action}
    />
  );
}

export default function PluginBrowserScreen({ route, navigation }: PluginBrowserScreenProps) {
  const { channel: routeChannel, slotId: replacedSlotId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectPluginCatalog);
  const selectedTrackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const [kind, setKind] = useState<PluginKind>(routeChannel ? 'effect' : 'instrument');
  const [query, setQuery] = useState<string | null>(null);
  usePluginMonitor(true);

  // A return or the master takes no instrument, so that goes to the selected track.
  const trackId = routeChannel?.kind === 'track' ? routeChannel.trackId : selectedTrackId;
  const channel: ChannelRef =
    kind === 'effect' && routeChannel ? routeChannel : { kind: 'track', trackId };
  const { name, badgeText, color } = useChannel(channel);
  const replacedEntry = useAppSelector((state) => {
    if (kind === 'instrument') return selectTrackPluginEntry(state, trackId);
    return replacedSlotId === undefined ? undefined : selectSlotPluginEntry(state, replacedSlotId);
  });
  const pluginCount = catalog?.plugins.length ?? 0;

  async function insertPlugin(plugin: PluginDescription) {
    if (plugin.kind === 'effect') {
      const address = { channel, slotId: replacedSlotId ?? randomUUID() };
      const isInserted = await dispatch(insertEffect(plugin, address));
      if (isInserted && navigation.isFocused()) navigation.popTo('EffectEditor', address);
    } else if ((await dispatch(insertInstrument(plugin, trackId))) && navigation.isFocused()) {
      dispatch(trackSelected(trackId));
      dispatch(tabSelected('sound'));
      navigation.popTo('Tabs');
    }
  }

  const header = (
    <PageHeader
      title="Plug-ins"
      subtitle={`For ${name}${catalog?.isSupported ? ` · ${pluginCount} on this device` : ''}`}
      badge={{ text: badgeText, color }}
      actions={
        pluginCount > 0 && (
          <IconButton
            icon="search"
            label="Search"
            variant="filled"
            isSelected={query !== null}
            onPress={() => setQuery(query === null ? '' : null)}
          />
        )
      }
      onClose={() => navigation.goBack()}
    />
  );
  return (
    <ScreenLayout isNested isScrollable header={header}>
      {query !== null && (
        <SearchField label="Search plug-ins" value={query} onChangeText={setQuery} autoFocus />
      )}
      <PluginColumns card={replacedEntry && query === null && <PluginCard entry={replacedEntry} />}>
        {catalog === null && <CatalogPendingView />}
        {catalog?.isSupported === false && (
          <UnsupportedView
            replacedEntry={replacedEntry}
            onReplaced={() => navigation.popTo('Tabs')}
          />
        )}
        {catalog?.isSupported && (
          <PluginList
            plugins={catalog.plugins}
            query={query ?? ''}
            kind={kind}
            onKindChange={setKind}
            onInsert={insertPlugin}
          />
        )}
      </PluginColumns>
    </ScreenLayout>
  );
}
