import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import {
  DeferredRemount,
  IncrementalMount,
  PageTabs,
  SectionLabel,
  splitIntoRows,
  type Direction,
} from '@polyrow/ui';

import type { EngineEditor } from '../engine-editor';
import { useSynthLayout } from '../hooks/useSynthLayout';
import { selectCurrentTrackColor } from '../selectors';

const MIN_TWO_COLUMN_WIDTH = 1100;

function Panel({ sections }: Pick<EngineEditor, 'sections'>) {
  const { width } = useWindowDimensions();
  const columnCount = width >= MIN_TWO_COLUMN_WIDTH && sections.length > 2 ? 2 : 1;
  const rows = splitIntoRows(sections, columnCount).map((rowSections, index) => (
    <View key={index} style={styles.row}>
      {rowSections.map(({ label, Content }) => (
        <View key={label} style={styles.section}>
          <SectionLabel title={label} />
          <Content />
        </View>
      ))}
    </View>
  ));
  return <IncrementalMount batchSize={1}>{rows}</IncrementalMount>;
}

export function EnginePages({ editor }: { editor: EngineEditor }) {
  const layout = useSynthLayout();
  const { pages, sections } = editor;
  const [pageLabel, setPageLabel] = useState(pages[0].label);
  const color = useAppSelector(selectCurrentTrackColor);
  const page = pages.find(({ label }) => label === pageLabel) ?? pages[0];

  function showAdjacentPage(direction: Direction) {
    setPageLabel((pages[pages.indexOf(page) + direction] ?? page).label);
  }

  useShortcutHandlers(
    { pageUp: () => showAdjacentPage(-1), pageDown: () => showAdjacentPage(1) },
    useIsScreenVisible(),
  );

  if (layout === 'panel') {
    return (
      <DeferredRemount contentKey={editor.label}>
        <Panel sections={sections} />
      </DeferredRemount>
    );
  }
  return (
    <View style={styles.page}>
      <PageTabs
        options={pages.map(({ label }) => ({ value: label, label }))}
        value={page.label}
        color={color}
        onChange={setPageLabel}
      />
      <DeferredRemount contentKey={editor.label}>
        <page.Content />
      </DeferredRemount>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xs },
  section: { flex: 1, gap: spacing.xs },
});
