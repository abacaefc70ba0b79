import { StyleSheet, View } from 'react-native';

import { selectTracks } from '@/features/project/selectors';
import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, getTrackColor, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, PressableBase, useDenseTextScale, useMeasuredSize } from '@polyrow/ui';

const MAX_COLUMN_COUNT = 8;
/** Fits a default name with two digits, such as "Track 12". */
const WIDE_TILE_WIDTH = 52;

/** As few rows as width allows, all about equally full. */
function getColumnCount(trackCount: number, width: number): number {
  const tileWidth = trackCount > MAX_COLUMN_COUNT ? WIDE_TILE_WIDTH : sizes.touchTarget;
  const fittingCount = width === 0 ? MAX_COLUMN_COUNT : Math.floor(width / tileWidth);
  const rowCount = Math.ceil(trackCount / Math.min(fittingCount, MAX_COLUMN_COUNT));
  return Math.ceil(trackCount / rowCount);
}

/** Every track with its MIDI channel. A tap selects the track. */
export function TrackChannelStrip() {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const selectedId = useAppSelector((state) => selectCurrentTrack(state).id);
  const [{ width }, handleLayout] = useMeasuredSize();
  const columnCount = getColumnCount(tracks.length, width / useDenseTextScale());
  return (
    <View role="radiogroup" aria-label="Track" onLayout={handleLayout} style={styles.grid}>
      {tracks.map(({ id, name, colorIndex, midiChannel }) => {
        const color = getTrackColor(colorIndex);
        const isSelected = id === selectedId;
        const selectedStyle = { borderColor: color, backgroundColor: withOpacity(color, 0.14) };
        return (
          <View key={id} style={[styles.slot, { width: `${100 / columnCount}%` }]}>
            <PressableBase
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
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs / 2 },
  slot: { maxWidth: 160, padding: spacing.xxs / 2 },
  tile: {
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
