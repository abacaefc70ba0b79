import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PluginDescription, PluginKind } from '@polyrow/contracts';
import { sizes, spacing } from '@polyrow/theme';
import {
  EmptyView,
  LabelButton,
  ListCard,
  ListItem,
  SegmentedControl,
  useMeasuredSize,
  splitIntoRows,
} from '@polyrow/ui';

import { matchesQuery } from '../search';
import { PluginTile } from './PluginTile';

const KIND_LABELS: Record<PluginKind, string> = { instrument: 'Instruments', effect: 'Effects' };
const KINDS: readonly PluginKind[] = ['instrument', 'effect'];

/** The order runs down each column in turn. */
function splitIntoColumns(plugins: PluginDescription[], width: number): PluginDescription[][] {
  const maxColumnCount = Math.max(1, Math.floor(width / sizes.inspector));
  const rowCount = Math.ceil(plugins.length / maxColumnCount);
  // Each run of rowCount plug-ins is shown as one column.
  return splitIntoRows(plugins, rowCount);
}

interface PluginListProps {
  plugins: readonly PluginDescription[];
  query: string;
  kind: PluginKind;
  onKindChange: (kind: PluginKind) => void;
  /** Resolves when the plug-in has started, or failed to. */
  onInsert: (plugin: PluginDescription) => Promise<void>;
}

export function PluginList({ plugins, query, kind, onKindChange, onInsert }: PluginListProps) {
  const [insertingId, setInsertingId] = useState<string | null>(null);
  const [{ width }, handleLayout] = useMeasuredSize();
  const listMatches = (listedKind: PluginKind) =>
    plugins.filter(
      (plugin) =>
        plugin.kind === listedKind && matchesQuery(`${plugin.name} ${plugin.manufacturer}`, query),
    );
  const matches = listMatches(kind);
  const kindName = KIND_LABELS[kind].toLowerCase();
  const isSearching = query.trim() !== '';

  async function insertPlugin(plugin: PluginDescription) {
    setInsertingId(plugin.componentId);
    await onInsert(plugin);
    setInsertingId(null);
  }

  const renderPlugin = (plugin: PluginDescription) => (
    <ListItem
      key={plugin.componentId}
      title={plugin.name}
      subtitle={plugin.manufacturer}
      subtitleLineCount={1}
      leading={<PluginTile kind={plugin.kind} componentId={plugin.componentId} />}
      trailing={
        <LabelButton
          label="Insert"
          accessibilityLabel={`Insert ${plugin.name}`}
          variant="tonal"
          isBusy={insertingId === plugin.componentId}
          isDisabled={insertingId !== null}
          onPress={() => void insertPlugin(plugin)}
        />
      }
    />
  );

  return (
    <>
      <SegmentedControl
        label="Kind of plug-in"
        options={KINDS.map((value) => ({
          value,
          label: `${KIND_LABELS[value]} · ${listMatches(value).length}`,
        }))}
        value={kind}
        onChange={onKindChange}
      />
      {matches.length === 0 ? (
        <EmptyView
          icon={isSearching ? 'search-outline' : 'extension-puzzle-outline'}
          title={isSearching ? `No ${kindName} match` : `No ${kindName} on this device`}
          detail={
            isSearching
              ? 'Try another name or maker.'
              : 'Install an app that offers an Audio Unit (AUv3), and open it once. It then appears here.'
          }
        />
      ) : (
        <View onLayout={handleLayout} style={styles.columns}>
          {splitIntoColumns(matches, width).map((column, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              <ListCard>{column.map(renderPlugin)}</ListCard>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
