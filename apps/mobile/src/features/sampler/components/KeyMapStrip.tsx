import { StyleSheet, View } from 'react-native';

import { formatNote, LIMITS, PITCH_CLASS_NAMES } from '@polyrow/project';
import { colors, radii, spacing, withOpacity } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import { findZoneIndexForNote } from '../key-map';
import type { SamplerView } from '../sampler-view';

const OCTAVE_NOTES = 12;
const MIN_OCTAVE_COUNT = 3;

interface KeyMapStripProps {
  view: SamplerView;
}

/** The octaves around the zones, by their first notes. */
function listOctaveNotes({ state }: SamplerView): number[] {
  const notes = state.zones.map((zone) => zone.note);
  const sliceCount = state.keyMode === 'slices' ? state.slices.length : 0;
  const highestNote = Math.min(Math.max(...notes) + sliceCount, LIMITS.maxNote);
  const lowestOctave = Math.floor(Math.min(...notes) / OCTAVE_NOTES);
  const usedCount = Math.floor(highestNote / OCTAVE_NOTES) - lowestOctave + 1;
  const firstOctave = Math.max(0, lowestOctave - (usedCount < MIN_OCTAVE_COUNT ? 1 : 0));
  return Array.from(
    { length: Math.max(usedCount, MIN_OCTAVE_COUNT) },
    (_, index) => (firstOctave + index) * OCTAVE_NOTES,
  ).filter((note) => note <= LIMITS.maxNote);
}

/** A picture of the keys that sound. The pads below it are the controls. */
export function KeyMapStrip({ view }: KeyMapStripProps) {
  const { state, zone, zoneIndex, color } = view;

  function getKeyColor(note: number): string {
    const playedIndex = findZoneIndexForNote(state, note);
    if (playedIndex === null || note > LIMITS.maxNote) return colors.surfaceHigh;
    if (note === zone.note) return colors.foreground;
    return playedIndex === zoneIndex ? color : withOpacity(color, 0.5);
  }

  return (
    <View aria-hidden style={styles.strip}>
      {listOctaveNotes(view).map((octaveNote) => (
        <View key={octaveNote} style={styles.octave}>
          <View style={styles.keys}>
            {PITCH_CLASS_NAMES.map((name, pitchClass) => (
              <View
                key={name}
                style={[
                  styles.key,
                  name.endsWith('#') && styles.blackKey,
                  { backgroundColor: getKeyColor(octaveNote + pitchClass) },
                ]}
              />
            ))}
          </View>
          <AppText variant="rowNumber" tone="subtle" isDense>
            {formatNote(octaveNote)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 1, paddingHorizontal: spacing.xxs },
  octave: { flex: 1, gap: spacing.xxs },
  keys: { flexDirection: 'row', gap: 1 },
  key: { flex: 1, height: 22, borderRadius: radii.cell / 3 },
  blackKey: { height: 14 },
});
