import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { selectCursorRow } from '@/features/tracker/selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { formatNote } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, getActionProps, PressableBase } from '@polyrow/ui';

import { getLaneTop, isBlackKey, listLaneNotesIn } from '../geometry';
import type { Rectangle, RollGeometry } from '../geometry';
import { auditionNote, drawNote } from '../note-commands';
import { selectPadNames, selectSelectedNotes } from '../selectors';

const MIN_TWO_LINE_HEIGHT = 36;

interface KeyFaceProps {
  note: number;
  /** The track's colour while the key is held or its note is selected. */
  litColor: string | undefined;
}

function PianoKeyFace({ note, litColor }: KeyFaceProps) {
  if (isBlackKey(note)) {
    return (
      <View style={styles.pianoKey}>
        <View style={styles.whiteKeyEdge} />
        <View style={[styles.blackKey, litColor !== undefined && { backgroundColor: litColor }]} />
      </View>
    );
  }
  const isAboveWhiteKey = note % 12 === 0 || note % 12 === 5;
  return (
    <View
      style={[
        styles.pianoKey,
        isAboveWhiteKey && styles.edgedKey,
        litColor !== undefined && { backgroundColor: litColor },
      ]}
    >
      {(isAboveWhiteKey || litColor !== undefined) && (
        <AppText variant="rowNumber" color={colors.whiteKeyLabel} isDense style={styles.keyLabel}>
          {formatNote(note)}
        </AppText>
      )}
    </View>
  );
}

interface PadFaceProps extends KeyFaceProps {
  name: string | undefined;
  hasTwoLines: boolean;
}

function PadFace({ note, litColor, name, hasTwoLines }: PadFaceProps) {
  return (
    <View style={[styles.pad, name === undefined && styles.emptyPad]}>
      <AppText
        variant={name === undefined ? 'rowNumber' : 'smallStrong'}
        tone={name === undefined ? 'subtle' : 'default'}
        color={litColor}
        isDense
        numberOfLines={hasTwoLines ? 2 : 1}
      >
        {name ?? formatNote(note)}
      </AppText>
    </View>
  );
}

interface RollKeyProps extends KeyFaceProps {
  top: number;
  height: number;
  isPad: boolean;
  padName: string | undefined;
}

// Memoized by hand: every key is created anew when the roll scrolls or a note changes.
const RollKey = memo(function RollKey({
  top,
  height,
  isPad,
  padName,
  note,
  litColor,
}: RollKeyProps) {
  const { dispatch, getState } = useAppStore();
  return (
    <PressableBase
      aria-label={`${padName ?? formatNote(note)} key`}
      hasPressScale={false}
      onPressIn={() => dispatch(pressNote({ note, status: null }))}
      onPressOut={() => dispatch(releaseNote(note))}
      {...getActionProps([
        { name: 'activate', label: 'Play', onPerform: () => dispatch(auditionNote(note)) },
        {
          name: 'addNote',
          label: 'Add this note at the cursor',
          onPerform: () => dispatch(drawNote({ row: selectCursorRow(getState()), note })),
        },
      ])}
      style={[styles.key, { top, height }]}
    >
      {isPad ? (
        <PadFace
          note={note}
          litColor={litColor}
          name={padName}
          hasTwoLines={height >= MIN_TWO_LINE_HEIGHT}
        />
      ) : (
        <PianoKeyFace note={note} litColor={litColor} />
      )}
    </PressableBase>
  );
});

interface RollKeysProps {
  geometry: RollGeometry;
  area: Rectangle;
  width: number;
  color: string;
}

/** The keys beside the lanes, or the names of a kit's samples. They sound but never write. */
export function RollKeys({ geometry, area, width, color }: RollKeysProps) {
  const padNames = useAppSelector(selectPadNames);
  const heldNotes = useAppSelector((state) => state.tracker.heldNotes);
  const selectedNotes = useAppSelector(selectSelectedNotes);
  const litNotes = [...heldNotes, ...selectedNotes].map(({ note }) => note);

  return (
    <View style={{ width, height: geometry.height }}>
      {listLaneNotesIn(geometry, area).map((note) => (
        <RollKey
          key={note}
          note={note}
          top={getLaneTop(geometry, note)}
          height={geometry.laneHeight}
          isPad={padNames !== null}
          padName={padNames?.get(note)}
          litColor={litNotes.includes(note) ? color : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', left: 0, right: 0 },
  pianoKey: { flex: 1, justifyContent: 'center', backgroundColor: colors.faderCap },
  edgedKey: { borderBottomWidth: 1, borderBottomColor: colors.foregroundSubtle },
  whiteKeyEdge: { height: 1, backgroundColor: colors.foregroundSubtle },
  blackKey: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    width: '60%',
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.surfaceMedium,
  },
  keyLabel: { textAlign: 'right', paddingRight: spacing.xs },
  pad: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    backgroundColor: colors.surfaceHigh,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
  },
  emptyPad: { backgroundColor: colors.surfaceLow },
});
