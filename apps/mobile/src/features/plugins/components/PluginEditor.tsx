import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { LabelButton, useLayoutClass } from '@polyrow/ui';

import { useOpenPluginBrowser } from '../hooks/useOpenPluginBrowser';
import { isPlaceholder, type PluginEntry } from '../selectors';
import { PluginCard } from './PluginCard';
import { PluginControls } from './PluginControls';

interface PluginEditorProps {
  entry: PluginEntry;
  header?: ReactNode;
}

/** The body of the Sound tab or the Effect editor for a plug-in. */
export function PluginEditor({ entry, header }: PluginEditorProps) {
  const openBrowser = useOpenPluginBrowser();
  const hasControls = !isPlaceholder(entry);
  const hasColumns = useLayoutClass() !== 'compact' && hasControls;
  const replacePlugin = () => openBrowser(entry);
  const replaceButton = hasControls && (
    <LabelButton
      label="Replace plug-in"
      icon="swap-horizontal-outline"
      variant="secondary"
      onPress={replacePlugin}
    />
  );
  return (
    <ScrollView
      contentContainerStyle={[styles.content, hasColumns && styles.columns]}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      <View style={[styles.stack, hasColumns && styles.cardColumn]}>
        {header}
        <PluginCard entry={entry} onReplace={replacePlugin} />
        {hasColumns && replaceButton}
      </View>
      {hasControls && (
        <View style={[styles.stack, hasColumns && styles.controlColumn]}>
          <PluginControls key={entry.instanceId} entry={entry} />
          {!hasColumns && replaceButton}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
  cardColumn: { width: sizes.inspector, maxWidth: '50%' },
  controlColumn: { flex: 1 },
});
