import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { sizes, spacing } from '@polyrow/theme';
import { PageTabs, SectionLabel, useLayoutClass } from '@polyrow/ui';

import type { EditorPage, EngineEditor } from '../engine-editor';
import { selectCurrentTrackColor } from '../selectors';

/** A wide screen keeps the first page beside the tabs of the others. */
export function EnginePages({ pages }: Pick<EngineEditor, 'pages'>) {
  const isWide = useLayoutClass() === 'wide';
  const [pageLabel, setPageLabel] = useState(pages[0].label);
  const color = useAppSelector(selectCurrentTrackColor);
  const [mainPage, ...otherPages] = pages;
  const isSplit = isWide && otherPages.length > 0;
  const tabbedPages: readonly EditorPage[] = isSplit ? otherPages : pages;
  const page = tabbedPages.find(({ label }) => label === pageLabel) ?? tabbedPages[0] ?? mainPage;

  return (
    <View style={styles.columns}>
      {isSplit && (
        <View style={styles.column}>
          <View style={styles.mainLabel}>
            <SectionLabel title={mainPage.label} />
          </View>
          <mainPage.Content />
        </View>
      )}
      <View style={styles.column}>
        <PageTabs
          options={tabbedPages.map(({ label }) => ({ value: label, label }))}
          value={page.label}
          color={color}
          onChange={setPageLabel}
        />
        <page.Content />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
  mainLabel: { height: sizes.touchTarget, justifyContent: 'center' },
});
