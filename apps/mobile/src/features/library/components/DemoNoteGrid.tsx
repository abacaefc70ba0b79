import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNote, getSteps, type Pattern, type Project, type Track } from '@polyrow/project';
import { colors, getTrackColor, radii, spacing, withOpacity } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import {
  describeTrackRows,
  findFullestPattern,
  listPreviewTracks,
  PREVIEW_CELLS,
} from '../pattern-preview';

const MAX_COLUMN_COUNT = 7;
/** Each track's playhead is drawn on its last note up to this row. */
const PLAYHEAD_ROW = 6;

interface DemoNoteGridProps {
  project: Project;
  rowCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The first rows of the project's fullest pattern, as the tracker shows them. */
export function DemoNoteGrid({ project, rowCount, style }: DemoNoteGridProps) {
  const pattern = findFullestPattern(project);
  return (
    <View aria-hidden style={[styles.grid, style]}>
      {listPreviewTracks(project, pattern, MAX_COLUMN_COUNT).map((track) => (
        <NoteColumn
          key={track.id}
          project={project}
          pattern={pattern}
          track={track}
          rowCount={rowCount}
        />
      ))}
    </View>
  );
}

interface NoteColumnProps {
  project: Project;
  pattern: Pattern;
  track: Track;
  rowCount: number;
}

function NoteColumn({ project, pattern, track, rowCount }: NoteColumnProps) {
  const color = getTrackColor(track.colorIndex);
  const steps = getSteps(pattern, track.id).filter((step) => step.notes.length > 0);
  const playheadRow = steps.findLast((step) => step.row <= PLAYHEAD_ROW)?.row;

  function getCellColor(cell: string, row: number): string {
    if (row === playheadRow) return colors.primary;
    if (cell === PREVIEW_CELLS.empty) return withOpacity(colors.foreground, 0.03);
    return withOpacity(color, cell === PREVIEW_CELLS.held ? 0.07 : 0.2);
  }

  return (
    <View style={styles.column}>
      <AppText variant="smallStrong" color={color} isDense style={styles.trackName}>
        {track.name}
      </AppText>
      {Array.from(describeTrackRows(project, pattern, track, rowCount), (cell, row) => {
        const note = steps.find((step) => step.row === row)?.notes[0];
        return (
          <View key={row} style={[styles.cell, { backgroundColor: getCellColor(cell, row) }]}>
            {note !== undefined && (
              <AppText
                variant="fieldStrong"
                color={row === playheadRow ? colors.onPrimary : color}
                isDense
              >
                {formatNote(note)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 3, padding: 10, backgroundColor: colors.backgroundInset },
  column: { flex: 1, gap: 3 },
  trackName: { marginVertical: spacing.xs, textAlign: 'center' },
  cell: { height: 19, alignItems: 'center', justifyContent: 'center', borderRadius: radii.cell },
});
