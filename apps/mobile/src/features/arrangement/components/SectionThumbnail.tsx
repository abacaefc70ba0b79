import { createSelector } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';
import { StyleSheet, View } from 'react-native';

import { PatternThumbnail } from '@/features/library/components/PatternThumbnail';
import { createPatternPreview } from '@/features/library/pattern-preview';
import { selectInstruments, selectTracks } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import type { Instrument, Pattern, Track } from '@polyrow/project';
import { colors, radii, spacing } from '@polyrow/theme';
import { useBoundedDeferredValue } from '@polyrow/ui';

/** What a preview reads, which a mute, a fader or a knob leaves equal. */
function listPreviewInputs(tracks: Track[], instruments: Instrument[]) {
  return {
    tracks: tracks.map((track) => [
      track.id,
      track.colorIndex,
      track.lengthRows,
      track.instrumentId,
    ]),
    keyModes: instruments.map((item) => [item.id, item.type === 'sampler' && item.state.keyMode]),
  };
}

const selectPreviewSource = createSelector(
  [selectTracks, selectInstruments],
  (tracks, instruments) => ({
    tracks,
    instruments,
    inputs: listPreviewInputs(tracks, instruments),
  }),
  {
    memoizeOptions: { resultEqualityCheck: (first, second) => dequal(first.inputs, second.inputs) },
  },
);

const selectPreview = createSelector(
  [selectPreviewSource, (_state: RootState, pattern: Pattern) => pattern],
  createPatternPreview,
);

export function SectionThumbnail({ pattern }: { pattern: Pattern }) {
  // Deferred, because a new or deleted track redraws every thumbnail.
  const preview = useBoundedDeferredValue(
    useAppSelector((state) => selectPreview(state, pattern), dequal),
  );
  return (
    <View style={styles.frame}>
      <PatternThumbnail preview={preview} style={styles.thumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 40,
    padding: spacing.xs,
    borderRadius: radii.cell,
    backgroundColor: colors.backgroundInset,
  },
  thumbnail: { flex: 1 },
});
