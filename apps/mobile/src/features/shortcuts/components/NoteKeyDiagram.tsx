import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@polyrow/theme';
import { AppText, layOutKeys } from '@polyrow/ui';

import { getKeyLabel } from '../key-labels';

interface NoteKeyDiagramProps {
  label: string;
  /** A semitone apart, from a C. */
  codes: readonly string[];
}

/** A piano whose keys carry the legends of the hardware keys that play them. */
export function NoteKeyDiagram({ label, codes }: NoteKeyDiagramProps) {
  const keys = layOutKeys(0, Math.ceil(codes.length / 12)).slice(0, codes.length);
  const usedFraction = Math.max(...keys.map(({ left, width }) => left + width));
  const legends = codes.map(getKeyLabel);

  return (
    <View
      accessible
      aria-label={`${label}, by semitones from C: ${legends.join(' ')}`}
      style={styles.piano}
    >
      {keys.map(({ note, isBlack, left, width }) => (
        <View
          key={note}
          style={[
            styles.key,
            isBlack && styles.blackKey,
            { left: `${(100 * left) / usedFraction}%`, width: `${(100 * width) / usedFraction}%` },
          ]}
        >
          <View style={[styles.face, isBlack && styles.blackFace]}>
            <AppText
              variant="fieldStrong"
              color={isBlack ? colors.foreground : colors.whiteKeyLabel}
              isDense
            >
              {legends[note]}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piano: { flexGrow: 1, flexBasis: 290, height: 60 },
  key: { position: 'absolute', height: '100%' },
  blackKey: { height: '56%', zIndex: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: 1,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.cell,
    borderBottomRightRadius: radii.cell,
    backgroundColor: colors.whiteKey,
  },
  blackFace: { marginHorizontal: '14%', backgroundColor: colors.blackKey },
});
