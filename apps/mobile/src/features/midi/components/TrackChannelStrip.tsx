import { ScrollView, StyleSheet } from 'react-native';

import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, getTrackColor, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, PressableBase } from '@polyrow/ui';

/** Every track with its MIDI channel. A tap selects the track. */
export function TrackChannelStrip() {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const selectedId = useAppSelector((state) => selectCurrentTrack(state).id);
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
      {tracks.map(({ id, name, colorIndex, midiChannel }) => {
        const color = getTrackColor(colorIndex);
        const isSelected = id === selectedId;
        const selectedStyle = { borderColor: color, backgroundColor: withOpacity(color, 0.14) };
        return (
          <PressableBase
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${midiChannel === null ? 'MIDI off' : `channel ${midiChannel}`}`}
            onPress={() => dispatch(trackSelected(id))}
            style={[styles.tile, isSelected && selectedStyle]}
          >
            <AppText variant="smallStrong" color={color} isDense>
              {name}
            </AppText>
            <AppText
              variant={midiChannel === null ? 'labelMedium' : 'note'}
              tone={midiChannel === null ? 'subtle' : 'default'}
              isDense
            >
              {midiChannel === null ? 'Off' : String(midiChannel).padStart(2, '0')}
            </AppText>
          </PressableBase>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, gap: spacing.xxs },
  tile: {
    flexGrow: 1,
    width: sizes.touchTarget,
    maxWidth: 160,
    minHeight: sizes.listItem,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
});
