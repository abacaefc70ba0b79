import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@polyrow/theme';
import { LabelButton, useLayoutClass } from '@polyrow/ui';

import { useOpenPluginBrowser } from '../hooks/useOpenPluginBrowser';
import { isPlaceholder, type PluginEntry } from '../selectors';
import { PluginCard } from './PluginCard';
import { PluginColumns } from './PluginColumns';
import { PluginControls } from './PluginControls';
import { StoredSettings } from './StoredSettings';

interface PluginEditorProps {
  entry: PluginEntry;
  header?: ReactNode;
}

/** The body of the Sound tab or the Effect editor for a plug-in. */
export function PluginEditor({ entry, header }: PluginEditorProps) {
  const openBrowser = useOpenPluginBrowser();
  const isCompact = useLayoutClass() === 'compact';
  const replacePlugin = () => openBrowser(entry);
  const replaceButton = !isPlaceholder(entry) && (
    <LabelButton
      label="Replace plug-in"
      icon="swap-horizontal-outline"
      variant="secondary"
      onPress={replacePlugin}
    />
  );
  const card = (
    <>
      {header}
      <PluginCard entry={entry} onReplace={replacePlugin} />
      {!isCompact && replaceButton}
    </>
  );
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      <PluginColumns card={card}>
        {isPlaceholder(entry) ? (
          <StoredSettings plugin={entry.plugin} />
        ) : (
          <PluginControls key={entry.instanceId} entry={entry} />
        )}
        {isCompact && replaceButton}
      </PluginColumns>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
