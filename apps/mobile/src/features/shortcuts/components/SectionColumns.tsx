import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { ListCard, SectionLabel } from '@polyrow/ui';

export const REFERENCE_SHEET_WIDTH = 1080;
const MIN_COLUMN_WIDTH = 340;

export interface ReferenceSection {
  title: string;
  rows: ReactNode[];
}

/** Keeps the sections in order, and gives each column about the same number of rows. */
function splitIntoColumns(sections: ReferenceSection[], columnCount: number): ReferenceSection[][] {
  const totalRowCount = sections.reduce((total, { rows }) => total + rows.length, 0);
  const columns = Array.from({ length: columnCount }, (): ReferenceSection[] => []);
  let precedingRowCount = 0;
  for (const section of sections) {
    const middleFraction = (precedingRowCount + section.rows.length / 2) / totalRowCount;
    columns[Math.floor(middleFraction * columnCount)]?.push(section);
    precedingRowCount += section.rows.length;
  }
  return columns;
}

/** The titled lists of a reference sheet, in as many columns as the window and text size allow. */
export function SectionColumns({ sections }: { sections: ReferenceSection[] }) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount =
    Math.min(width, REFERENCE_SHEET_WIDTH) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale));
  return (
    <View style={styles.columns}>
      {splitIntoColumns(sections, Math.max(1, Math.floor(fittingCount))).map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map(({ title, rows }) => (
            <View key={title} style={styles.section}>
              <SectionLabel title={title} />
              <ListCard>{rows}</ListCard>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
  section: { gap: spacing.sm },
});
