import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { LabelButton } from '@polyrow/ui';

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
  const replacePlugin = () => openBrowser(entry);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {header}
      <PluginCard entry={entry} onReplace={replacePlugin} />
      {!isPlaceholder(entry) && (
        <>
          <PluginControls key={entry.instanceId} entry={entry} />
          <LabelButton
            label="Replace plug-in"
            icon="swap-horizontal-outline"
            variant="secondary"
            onPress={replacePlugin}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
